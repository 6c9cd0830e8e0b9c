import { mapLibreModules } from './mapLibreModules';
import { configureMapLibre } from '../configureMapLibre';
import { nativeTileCache } from '../nativeTileCache';

const { MLRNOfflineModule, MLRNTransformRequestModule } = mapLibreModules;

it('raises the tile cache to 500 MB', async () => {
  await configureMapLibre();

  expect(MLRNOfflineModule.setMaximumAmbientCacheSize).toHaveBeenCalledWith(524_288_000);
});

it('names the app in the User-Agent of every request', async () => {
  await configureMapLibre();

  const [, urlPattern, name, value] = MLRNTransformRequestModule.addHeader.mock.lastCall;
  expect([urlPattern, name, value]).toEqual([
    null,
    'User-Agent',
    expect.stringMatching(/^Crestline/),
  ]);
});

it('clears the ambient cache', async () => {
  await nativeTileCache.clear();

  expect(MLRNOfflineModule.clearAmbientCache).toHaveBeenCalledTimes(1);
});
