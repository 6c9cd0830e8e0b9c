import { Image, TurboModuleRegistry } from 'react-native';

/** MapLibre's native modules. Import this file before the library, whose JavaScript runs for real. */
export const mapLibreModules = {
  MLRNCameraModule: { setStop: jest.fn() },
  MLRNLogModule: { onLog: jest.fn().mockReturnValue({ remove: jest.fn() }) },
  MLRNOfflineModule: {
    getPacks: async () => [],
    clearAmbientCache: jest.fn(),
    setMaximumAmbientCacheSize: jest.fn(),
  },
  MLRNTransformRequestModule: { addHeader: jest.fn() },
};

const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation(name =>
    name.startsWith('MLRN')
      ? (mapLibreModules[name as keyof typeof mapLibreModules] ?? {})
      : getEnforcing(name),
  );

jest
  .spyOn(Image, 'resolveAssetSource')
  .mockReturnValue({ uri: 'asset', scale: 2, width: 20, height: 20 });
