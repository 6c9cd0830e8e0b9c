import { screen, userEvent } from '@testing-library/react-native';
import { buildStraightGpx } from '../../../test/fixtures/buildStraightGpx';
import { expectRouteMap, renderLibrary } from '../../../test/libraryActions';
import { pressControl } from '../../../test/renderApp';
import { chooseMenuItem } from '../../../test/routeMenu';

beforeEach(async () => {
  await renderLibrary([buildStraightGpx('Ridge'), buildStraightGpx('Valley')]);
  await pressControl(/^Ridge,/);
  await chooseMenuItem('Reverse');
  await screen.findByText('Route reversed');
});

it('closes when its text is pressed', async () => {
  await userEvent.press(screen.getByText('Route reversed'));

  expect(screen.queryByText('Route reversed')).toBeNull();
});

it('does not cover a sheet that opens later', async () => {
  await pressControl('Route menu');
  await screen.findByRole('button', { name: 'Export' });

  expect(screen.queryByText('Route reversed')).toBeNull();
});

it('does not offer its Undo on another route', async () => {
  await pressControl('Back');
  await pressControl(/^Valley,/);
  await expectRouteMap('Valley');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
