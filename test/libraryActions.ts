import { fireEvent, screen } from '@testing-library/react-native';
import { importContent } from '../dev/standIns/importContent';
import { createTestAdapters, type TestAdapters } from './createTestAdapters';
import { pressControl, renderApp } from './renderApp';

/** A row's label is "name, distance, gain, format, date". */
const ROW_LABEL = /, (GPX|KML|KMZ), /;

/** Stores one route for each GPX document, in order, and launches the app. */
export async function renderLibrary(documents: string[]) {
  const adapters = await createTestAdapters();
  for (const document of documents) {
    await importContent(adapters, 'route.gpx', document);
  }
  await renderApp(adapters);
  await screen.findAllByLabelText(ROW_LABEL);
  return adapters;
}

/** Presses Import and has the picker return these files. */
export async function pickFiles(adapters: TestAdapters, contentByName: Record<string, BlobPart>) {
  adapters.documentPicker.pickFiles.mockResolvedValueOnce(
    Object.entries(contentByName).map(([name, content]) =>
      adapters.fileSystem.addExternalFile(name, content),
    ),
  );
  await pressControl('Import');
}

/** Returns the route names of the rendered rows, from top to bottom. */
export function listRowNames() {
  return screen
    .queryAllByLabelText(ROW_LABEL)
    .sort((first, second) => getListIndex(first) - getListIndex(second))
    .map(row => row.props.accessibilityLabel.split(', ')[0]);
}

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
function getListIndex(element: typeof screen.root): number {
  return element.props.index ?? getListIndex(element.parent!);
}

export function findRow(routeName: string) {
  return screen.findByLabelText(new RegExp(`^${routeName}, `));
}

/** Runs one of the actions that a screen reader offers on a row. */
export async function runRowAction(routeName: string, actionName: string) {
  fireEvent(await findRow(routeName), 'accessibilityAction', { nativeEvent: { actionName } });
}

export async function expectRouteMap(routeName: string) {
  await screen.findByRole('button', { name: 'Route menu' });
  expect(await screen.findByText(routeName)).toBeOnTheScreen();
}
