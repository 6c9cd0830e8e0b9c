import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import { failNextTransaction } from '../../../test/failNextTransaction';
import { dragMapMarker, getMapMarker } from '../../../test/FakeMapView';
import { buildGpxFixture } from '../../../test/fixtures/buildGpxFixture';
import { buildNorthboundPoints, offsetCoordinate } from '../../../test/fixtures/buildSegments';
import { expectFigure, pressControl, renderRoute } from '../../../test/renderApp';
import { chooseMenuItem, expectEditorClosed } from '../../../test/routeMenu';

/** 4 km with a gain of 150 m. Points 1 km apart are not smoothed. */
const HILL_POINTS = buildNorthboundPoints([100, 150, 130, 200, 230], 1000);

async function openTrim(
  fixture: Parameters<typeof buildGpxFixture>[0] = { tracks: [HILL_POINTS] },
) {
  const { adapters } = await renderRoute(buildGpxFixture(fixture));
  await chooseMenuItem('Trim');
  await screen.findByRole('button', { name: 'Apply' });
  return adapters;
}

it('disables Apply until a handle moves', async () => {
  await openTrim();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

it('saves the distance and gain that it previews', async () => {
  // The new first point keeps its 100 m, although its smoothed elevation was 120 m.
  await openTrim({ tracks: [buildNorthboundPoints([130, 100, 130, 160, 190])] });
  await pressControl('Increase Start');
  await expectFigure('New distance', '0.30 km');
  await expectFigure('New gain', '90 m');
  await pressControl('Apply');

  await expectFigure('Distance', '0.30 km');
  await expectFigure('Gain', '90 m');
});

it('moves the profile handle with a drag on the map', async () => {
  await openTrim();
  await dragMapMarker('handle-finish', offsetCoordinate(2900, 50));

  expect(
    screen.getByRole('adjustable', { name: 'End handle on the profile' }),
  ).toHaveAccessibilityValue({ text: '3.00\u00a0km' });
});

it('moves the map handle with a screen reader action on the profile', async () => {
  await openTrim();
  fireEvent(
    screen.getByRole('adjustable', { name: 'Start handle on the profile' }),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'increment' },
    },
  );

  expect(getMapMarker('handle-start').coordinate).toEqual(offsetCoordinate(1000));
});

it('stops at two points when a handle is dragged past the other', async () => {
  await openTrim();
  await pressControl('Decrease End');
  await dragMapMarker('handle-start', offsetCoordinate(4000));

  await expectFigure('New distance', '1.00 km');
  expect(screen.getByRole('button', { name: 'Increase Start' })).toBeDisabled();
  expect(
    screen.getByText('A route needs at least 2 points', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('keeps each handle on its own pass of an out-and-back route', async () => {
  await openTrim({
    tracks: [[0, 1000, 2000, 3000, 2000, 1000, 0].map(northM => offsetCoordinate(northM))],
  });
  await dragMapMarker('handle-finish', offsetCoordinate(1000));
  await dragMapMarker('handle-start', offsetCoordinate(1000));

  await expectFigure('Start', '1.00 km');
  await expectFigure('End', '5.00 km');
});

it('does not count the gap between two segments', async () => {
  await openTrim({ tracks: [HILL_POINTS, buildNorthboundPoints([500, 510, 520], 1000, 9000)] });
  await pressControl('Decrease End');

  await expectFigure('New distance', '5.00 km');
  await expectFigure('New gain', '160 m');
});

it('shows no gain for a route without elevation', async () => {
  await openTrim({ tracks: [buildNorthboundPoints([undefined, undefined, undefined])] });
  await expectFigure('New gain', '—');
});

it('says that it removes a planned route that repeats the track', async () => {
  await openTrim({ tracks: [HILL_POINTS], routes: [HILL_POINTS] });
  expect(
    screen.getByText('Trimming also removes the stage that is not in the totals.'),
  ).toBeOnTheScreen();
});

it('marks the gain of more than 50,000 points as stale until it is recomputed', async () => {
  await openTrim({
    tracks: [
      buildNorthboundPoints(
        range(50_001).map(index => 100 + index / 100),
        1,
      ),
    ],
  });
  await expectFigure('New gain', '500 m');
  fireEvent.press(screen.getByRole('button', { name: 'Decrease End' }));

  expect(screen.getByText('Calculating…')).toBeOnTheScreen();
  await expectFigure('New gain', '499 m');
});

it('returns to the unchanged route at once on Cancel', async () => {
  await openTrim();
  await pressControl('Increase Start');
  await pressControl('Cancel');

  await expectEditorClosed();
  await expectFigure('Distance', '4.00 km');
});

it('asks before Back discards a moved handle', async () => {
  await openTrim();
  await pressControl('Increase Start');
  await pressControl('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('keeps the handles where they are when the write fails', async () => {
  const adapters = await openTrim();
  failNextTransaction(adapters);
  await pressControl('Increase Start');
  await pressControl('Apply');

  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  await expectFigure('Start', '1.00 km');
});
