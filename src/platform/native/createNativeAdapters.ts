import { createOpenMeteoSource } from '../openMeteo/createOpenMeteoSource';
import type { PlatformAdapters } from '../PlatformAdapters';
import { createNativeConnectivity } from './createNativeConnectivity';
import { createNativeDatabase } from './createNativeDatabase';
import { createNativeIncomingFiles } from './createNativeIncomingFiles';
import { configureMapLibre } from './map/configureMapLibre';
import { NativeMapView } from './map/NativeMapView';
import { nativeTileCache } from './map/nativeTileCache';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativeFileSystem } from './nativeFileSystem';
import { NativeGradientView } from './NativeGradientView';
import { nativeHaptics } from './nativeHaptics';
import { nativeLocalization } from './nativeLocalization';
import { nativeShareSheet } from './nativeShareSheet';

/** Call once: it also configures the libraries and starts watching for shared files. */
export function createNativeAdapters(): PlatformAdapters {
  void configureMapLibre();

  return {
    database: createNativeDatabase(),
    fileSystem: nativeFileSystem,
    documentPicker: nativeDocumentPicker,
    incomingFiles: createNativeIncomingFiles(),
    shareSheet: nativeShareSheet,
    connectivity: createNativeConnectivity(),
    weatherSource: createOpenMeteoSource(),
    haptics: nativeHaptics,
    localization: nativeLocalization,
    tileCache: nativeTileCache,
    MapView: NativeMapView,
    GradientView: NativeGradientView,
  };
}
