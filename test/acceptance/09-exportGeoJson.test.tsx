import { readSample } from '../fixtures/readSample';
import { readSharedFile } from '../readSharedFile';
import { pressControl, renderRoute } from '../renderApp';
import { chooseMenuItem } from '../routeMenu';

describe('acceptance check 9: export GeoJSON', () => {
  it('shares a .geojson FeatureCollection with LineString and Point features', async () => {
    const { adapters } = await renderRoute(readSample('nordkette-ridge-loop.gpx'));
    await chooseMenuItem('Export');
    await pressControl('GeoJSON', 'radio');
    await pressControl('Export');

    const { name, text } = await readSharedFile(adapters);
    expect(name).toBe('Nordkette ridge loop.geojson');
    expect(JSON.parse(text)).toMatchObject({
      type: 'FeatureCollection',
      features: ['LineString', 'Point', 'Point', 'Point'].map(type => ({ geometry: { type } })),
    });
  });
});
