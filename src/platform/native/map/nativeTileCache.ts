import { OfflineManager } from '@maplibre/maplibre-react-native';
import type { TileCache } from '../../../map/MapViewProps';

export const nativeTileCache: TileCache = {
  clear: () => OfflineManager.clearAmbientCache(),
};
