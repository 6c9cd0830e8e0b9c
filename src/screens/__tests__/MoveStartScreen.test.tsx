import { screen } from '@testing-library/react-native';
import { dragMapMarker, getMapMarker, pressMap } from '../../../test/FakeMapView';
import { buildGpxFixture } from '../../../test/fixtures/buildGpxFixture';
import { offsetCoordinate } from '../../../test/fixtures/buildSegments';
import { expectFigure, pressControl, renderRoute } from '../../../test/renderApp';
import { chooseMenuItem, expectEditorClosed } from '../../../test/routeMenu';

const SQUARE_LOOP = buildGpxFixture({
  tracks: [
    [
      [0, 0],
      [1000, 0],
      [1000, 1000],
      [0, 1000],
      [0, 0],
    ].map(([northM, eastM], index) => ({
      ...offsetCoordinate(northM, eastM),
      time: `2026-06-01T10:${index}0:00Z`,
    })),
  ],
});

beforeEach(async () => {
  await renderRoute(SQUARE_LOOP);
  await chooseMenuItem('Move start');
  await screen.findByRole('button', { name: 'Apply' });
});

it('disables Apply until the start moves', () => {
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

it('starts the same loop at the tapped point', async () => {
  await pressMap(offsetCoordinate(990, 990));
  await pressControl('Apply');
  await expectEditorClosed();

  expect(getMapMarker('route-start').coordinate).toEqual(offsetCoordinate(1000, 1000));
  await expectFigure('Distance', '4.00 km');
});

it('drags the start backwards across the end of the loop', async () => {
  await dragMapMarker('handle-start', offsetCoordinate(0, 100));
  await expectFigure('New start', '4.00 km');
});

it('warns that the timestamps will be removed', () => {
  expect(screen.getByText('Moving the start removes the timestamps.')).toBeOnTheScreen();
});

it('removes the timestamps', async () => {
  await pressControl('Increase New start');
  await pressControl('Apply');

  await expectFigure('Duration', '—');
});
