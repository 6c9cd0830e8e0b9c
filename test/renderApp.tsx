import { act, configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { App } from '../App';
import { importContent } from '../dev/standIns/importContent';
import { installBackButton } from '../dev/standIns/installBackButton';
import { createTestAdapters, type TestAdapters } from './createTestAdapters';

// Jest lays nothing out, so FlashList would measure a zero-height window and render no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

configure({ asyncUtilTimeout: 15_000 });
const dispatchBackPress = installBackButton();

beforeEach(() => {
  // The real services finish on their own timers, and tests await the result on screen.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const phoneWindow = { width: 390, height: 844, scale: 2, fontScale: 1 };
  require('react-native').Dimensions.set({ window: phoneWindow, screen: phoneWindow });
});

/** Stores are module state, which a real launch starts afresh. */
function resetStores() {
  const directory = `${__dirname}/../src/stores`;
  for (const fileName of readdirSync(directory).filter(name => name.endsWith('.ts'))) {
    for (const store of Object.values(require(`${directory}/${fileName}`))) {
      store.setState?.(store.getInitialState(), true);
    }
  }
}

/** Launches the real App and waits for its first screen. Pass earlier adapters to keep their data. */
export async function renderApp(existingAdapters?: TestAdapters) {
  const adapters = existingAdapters ?? (await createTestAdapters());
  resetStores();
  render(<App adapters={adapters} />);
  await screen.findAllByRole('button', { includeHiddenElements: true });
  return adapters;
}

export function restartApp(adapters: TestAdapters) {
  screen.unmount();
  return renderApp(adapters);
}

/** Stores a route, launches the app and opens the route from the Library. */
export async function renderRoute(
  content: BlobPart,
  fileName = 'route.gpx',
  existingAdapters?: TestAdapters,
) {
  const adapters = existingAdapters ?? (await createTestAdapters());
  const detail = await importContent(adapters, fileName, content);
  await renderApp(adapters);
  await userEvent.press(await screen.findByText(detail.route.name));
  await screen.findByRole('button', { name: 'Route menu' });
  return { adapters, detail };
}

/** Waits until the control exists and is enabled, then presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Replaces the text of the field with this label. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Waits for the Figure with this label to show `value`. */
export async function expectFigure(label: string, value: string) {
  await waitFor(() => expect(screen.getByLabelText(`${label}: ${value}`)).toBeOnTheScreen());
}

/** Presses Android's back button. */
export async function pressBackButton() {
  await act(async () => dispatchBackPress());
}
