import { screen, userEvent } from '@testing-library/react-native';
import { importContent } from '../../../dev/standIns/importContent';
import { createTestAdapters, type TestAdapters } from '../../../test/createTestAdapters';
import { failNextTransaction } from '../../../test/failNextTransaction';
import { readSample } from '../../../test/fixtures/readSample';
import { pressControl, renderApp } from '../../../test/renderApp';

let adapters: TestAdapters;

beforeEach(async () => {
  adapters = await createTestAdapters();
  await importContent(adapters, 'route.gpx', readSample('zirbenweg-planned.gpx'));
});

async function launchAndFindRow() {
  await renderApp(adapters);
  return screen.findByText('Zirbenweg');
}

it('recovers through Retry when the database cannot open', async () => {
  jest.spyOn(adapters.database, 'open').mockRejectedValueOnce(new Error('Cannot open'));
  await renderApp(adapters);
  await screen.findByText('Your Library could not be opened');
  await pressControl('Retry');
  expect(await screen.findByText('Zirbenweg')).toBeOnTheScreen();
});

it('recovers through Retry when a route cannot load', async () => {
  const row = await launchAndFindRow();
  failNextTransaction(adapters);
  await userEvent.press(row);
  await pressControl('Retry');
  expect(await screen.findByRole('button', { name: 'Route menu' })).toBeOnTheScreen();
});

it('reports a route that no longer exists', async () => {
  const row = await launchAndFindRow();
  await adapters.database.execute('DELETE FROM routes');
  await userEvent.press(row);
  expect(await screen.findByText('Route not found')).toBeOnTheScreen();
});

it('returns to the Library after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  adapters.MapView = () => {
    throw new Error('Render failure');
  };
  await userEvent.press(await launchAndFindRow());
  await screen.findByText('Something went wrong');
  await pressControl('Back to Library');
  expect(await screen.findByText('Zirbenweg')).toBeOnTheScreen();
});
