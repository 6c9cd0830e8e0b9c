import { buildGpxFixture } from '../fixtures/buildGpxFixture';
import { offsetCoordinate } from '../fixtures/buildSegments';
import { pickFiles } from '../libraryActions';
import { expectFigure, renderApp } from '../renderApp';

it('shows the distance, duration, gain and loss of two points 1 km apart', async () => {
  const points = [
    { ...offsetCoordinate(0), ele: 100, time: '2026-06-01T08:00:00Z' },
    { ...offsetCoordinate(1000), ele: 160, time: '2026-06-01T08:10:00Z' },
  ];

  await pickFiles(await renderApp(), { 'climb.gpx': buildGpxFixture({ tracks: [points] }) });

  await expectFigure('Distance', '1.00 km');
  await expectFigure('Duration', '10 min');
  await expectFigure('Gain', '60 m');
  await expectFigure('Loss', '0 m');
});
