import { installBackButton } from '../standIns/installBackButton';

// The Escape key acts as Android's back button, which react-native-web does not support.
const pressBackButton = installBackButton();
addEventListener('keydown', ({ key }) => key === 'Escape' && pressBackButton(), { capture: true });
