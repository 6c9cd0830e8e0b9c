import { waitFor } from '@testing-library/react-native';
import { buildStraightGpx } from '../fixtures/buildStraightGpx';
import { listRowNames, renderLibrary, runRowAction } from '../libraryActions';
import { pressControl, restartApp } from '../renderApp';

it('removes a deleted route from the Library, also after a restart', async () => {
  const adapters = await renderLibrary([buildStraightGpx('Ridge'), buildStraightGpx('Valley')]);

  await runRowAction('Ridge', 'delete');
  await pressControl('Delete');
  await waitFor(() => expect(listRowNames()).toEqual(['Valley']));

  await restartApp(adapters);
  await waitFor(() => expect(listRowNames()).toEqual(['Valley']));
});
