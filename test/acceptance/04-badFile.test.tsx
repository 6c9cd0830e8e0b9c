import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildStraightGpx } from '../fixtures/buildStraightGpx';
import { listRowNames, pickFiles, renderLibrary } from '../libraryActions';

it('reports "File could not be read" for garbage and leaves the Library unchanged', async () => {
  const adapters = await renderLibrary([buildStraightGpx('Ridge')]);

  await pickFiles(adapters, { 'notes.gpx': 'Buy bread, milk & <3 apples' });
  expect(await screen.findByRole('heading', { name: 'File could not be read' })).toBeOnTheScreen();
  await userEvent.press(screen.getByText('Close'));

  await waitFor(() => expect(listRowNames()).toEqual(['Ridge']));
  expect(await adapters.database.execute('SELECT name FROM routes')).toEqual([{ name: 'Ridge' }]);
});
