import { screen, waitFor } from '@testing-library/react-native';
import { pressControl } from './renderApp';

export async function chooseMenuItem(name: string) {
  await pressControl('Route menu');
  await pressControl(name);
}

export async function expectEditorClosed() {
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull());
  expect(await screen.findByRole('button', { name: 'Route menu' })).toBeOnTheScreen();
}
