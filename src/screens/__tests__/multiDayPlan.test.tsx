import { screen } from '@testing-library/react-native';
import { buildGpxFixture } from '../../../test/fixtures/buildGpxFixture';
import { buildNorthboundPoints, offsetCoordinate } from '../../../test/fixtures/buildSegments';
import { chooseStart, HILL_RUN_GPX, openPlan, setClock } from '../../../test/planActions';
import { expectFigure, pressControl, restartApp } from '../../../test/renderApp';
import { renderSegmentGroups } from '../../../test/renderSegmentGroups';

const SWITCH_NAME = /^One stage a day/;

/** Flat tracks of 90 km and 40 km, which take 9 h and 4 h at 10 km/h. */
const TWO_DAY_RUN_GPX = buildGpxFixture({
  name: 'Two-day run',
  type: 'running',
  tracks: [
    buildNorthboundPoints([500, 500], 90_000),
    buildNorthboundPoints([500, 500], 40_000, 90_000),
  ],
  waypoints: [{ ...offsetCoordinate(90_000), name: 'Hut' }],
});

beforeEach(() => setClock('2027-06-12T05:12Z'));

it('plans one segment group per day by default when the route exceeds 12 hours', async () => {
  await renderSegmentGroups(TWO_DAY_RUN_GPX);
  await chooseStart('Hour 09');
  await expectFigure('Finish · Sun', '13:00');
});

it('plans a short route with several segment groups for one day by default', async () => {
  await renderSegmentGroups();
  await pressControl('Start time');
  expect(await screen.findByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
});

it('has no switch for a route with one segment group', async () => {
  await renderSegmentGroups(HILL_RUN_GPX);
  await pressControl('Start time');
  await screen.findByRole('button', { name: 'Save' });
  expect(screen.queryByRole('switch', { name: SWITCH_NAME })).toBeNull();
});

it('plans without an overnight stop when the switch is turned off', async () => {
  await renderSegmentGroups(TWO_DAY_RUN_GPX);
  await pressControl('Start time');
  await pressControl(SWITCH_NAME, 'switch');
  await pressControl('Save');
  await screen.findByRole('button', { name: 'Sat 09:00' });
  await expectFigure('Finish', '22:00');
});

it('lists the waypoint between two days with the arrival of the first', async () => {
  await renderSegmentGroups(TWO_DAY_RUN_GPX);
  await chooseStart('Hour 09');
  expect(await screen.findByRole('button', { name: /^Hut, .*m, 18:00$/ })).toBeOnTheScreen();
});

it('names an earlier day that finishes after dark', async () => {
  await renderSegmentGroups(TWO_DAY_RUN_GPX);
  await chooseStart('Hour 14');
  expect(await screen.findByText(/^Sat · You finish after dark/)).toBeOnTheScreen();
});

it('keeps the days after a restart', async () => {
  const { adapters } = await renderSegmentGroups(TWO_DAY_RUN_GPX);
  await chooseStart('Hour 09');
  await restartApp(adapters);
  await pressControl(/^Two-day run/);
  await openPlan();
  await expectFigure('Finish · Sun', '13:00');
});
