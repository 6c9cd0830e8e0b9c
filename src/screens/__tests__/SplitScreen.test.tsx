import { screen } from '@testing-library/react-native';
import { pressMap } from '../../../test/FakeMapView';
import { buildGpxFixture } from '../../../test/fixtures/buildGpxFixture';
import { offsetCoordinate } from '../../../test/fixtures/buildSegments';
import { listNorthOffsetsM } from '../../../test/fixtures/editedSegments';
import { expectFigure, pressControl, renderRoute } from '../../../test/renderApp';
import { chooseMenuItem, expectEditorClosed } from '../../../test/routeMenu';
import { requireRouteDetail } from '../../services/requireRouteDetail';

const TWO_TRACKS = buildGpxFixture({
  tracks: [
    [0, 1000, 3000],
    [3000, 4000, 5000, 6000, 7000],
  ].map(northOffsetsM => northOffsetsM.map(northM => offsetCoordinate(northM))),
});

async function openSplit() {
  const rendered = await renderRoute(TWO_TRACKS);
  await chooseMenuItem('Split');
  await screen.findByRole('button', { name: 'Apply' });
  return rendered;
}

it('starts at the middle of the longest stage', async () => {
  await openSplit();
  await expectFigure('Split point', '5.00 km');
});

it('shows the two lengths of the stage that is tapped', async () => {
  await openSplit();
  await pressMap(offsetCoordinate(1100));

  await expectFigure('First stage', '1.00 km');
  await expectFigure('Second stage', '2.00 km');
});

it('stores two stages that share the split point', async () => {
  const { adapters, detail } = await openSplit();
  await pressControl('Increase Split point');
  await pressControl('Apply');
  await expectEditorClosed();

  const { segments } = await requireRouteDetail(adapters, detail.route.id);
  expect(segments.map(segment => segment.groupIndex)).toEqual([0, 1, 2]);
  expect(listNorthOffsetsM(segments)).toEqual([
    [0, 1000, 3000],
    [3000, 4000, 5000, 6000],
    [6000, 7000],
  ]);
});

it('disables Apply where a stage already ends', async () => {
  await openSplit();
  await pressMap(offsetCoordinate(3000));

  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});
