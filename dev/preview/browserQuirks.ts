import { TextInput } from 'react-native';
import { installBackButton } from '../standIns/installBackButton';

// The Escape key acts as Android's back button, which react-native-web does not support.
const pressBackButton = installBackButton();
addEventListener(
  'keydown',
  ({ key }) => {
    // React Navigation's browser build does not listen to the button, so the app bar's is pressed.
    if (key === 'Escape' && !pressBackButton()) {
      const buttons = document.querySelectorAll<HTMLElement>('[data-testid="back-button"]');
      [...buttons].at(-1)?.click();
    }
  },
  { capture: true },
);

// A mouse drag ends in a click, and so does a long-press that opens another screen.
// A phone presses nothing in either case.
const MAX_CLICK_TRAVEL = 10;
let pointerDown: Pick<PointerEvent, 'x' | 'y' | 'target'> = { x: 0, y: 0, target: null };
addEventListener('pointerdown', event => (pointerDown = event), { capture: true });
addEventListener(
  'click',
  event => {
    const travel = Math.hypot(event.x - pointerDown.x, event.y - pointerDown.y);
    const { target } = pointerDown;
    const hasLeftScreen =
      target instanceof Element && target.isConnected && target.getClientRects().length === 0;
    // A click from the keyboard has detail 0.
    if (event.detail > 0 && (travel > MAX_CLICK_TRAVEL || hasLeftScreen)) {
      event.stopPropagation();
    }
  },
  { capture: true },
);

// Below its full height, bottom-sheet's browser build cancels every touchmove that reaches it,
// which would keep a horizontal list inside it from scrolling.
addEventListener(
  'touchmove',
  event => {
    const list = event.target instanceof Element && event.target.closest('[role="list"]');
    if (list && list.scrollWidth > list.clientWidth) {
      event.stopPropagation();
    }
  },
  { capture: true },
);

// react-native-web lacks this method.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.querySelector('input:focus, textarea:focus'),
});

// A browser scrolls a view with hidden overflow to reveal a focused child. A phone only clips it.
addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden') {
      Object.assign(target, { scrollLeft: 0, scrollTop: 0 });
    }
  },
  { capture: true },
);
