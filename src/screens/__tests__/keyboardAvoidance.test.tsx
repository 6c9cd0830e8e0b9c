import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { longPressMap } from '../../../test/FakeMapView';
import { buildStraightGpx } from '../../../test/fixtures/buildStraightGpx';
import { findRow, renderLibrary } from '../../../test/libraryActions';
import { renderRoute } from '../../../test/renderApp';

const GPX = buildStraightGpx('Ridge');
const WINDOW_LAYOUT = { x: 0, y: 0, width: 390, height: 844 };
const KEYBOARD_HEIGHT = 300;

async function showKeyboard() {
  await act(async () => {
    for (const view of screen.UNSAFE_getAllByType(KeyboardAvoidingView)) {
      view.children[0].props.onLayout({ persist() {}, nativeEvent: { layout: WINDOW_LAYOUT } });
    }
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: { screenY: WINDOW_LAYOUT.height - KEYBOARD_HEIGHT },
    });
  });
}

function isAboveKeyboard({ props, parent }: typeof screen.root): boolean {
  return (
    StyleSheet.flatten(props.style)?.paddingBottom === KEYBOARD_HEIGHT ||
    (parent !== null && isAboveKeyboard(parent))
  );
}

it("keeps the Library's rows above the keyboard", async () => {
  await renderLibrary([GPX]);

  await showKeyboard();

  expect(isAboveKeyboard(await findRow('Ridge'))).toBe(true);
});

it("keeps the Waypoint Editor's Save button above the keyboard", async () => {
  await renderRoute(GPX);
  await longPressMap({ lat: 47, lon: 11 });
  const saveButton = await screen.findByText('Save');

  await showKeyboard();

  expect(isAboveKeyboard(saveButton)).toBe(true);
});

it('does not resize Route Map, which would refit its camera', async () => {
  await renderRoute(GPX);

  await showKeyboard();

  expect(isAboveKeyboard(screen.getByTestId('map'))).toBe(false);
});
