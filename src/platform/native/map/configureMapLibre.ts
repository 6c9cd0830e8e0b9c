import {
  LogManager,
  OfflineManager,
  TransformRequestManager,
} from '@maplibre/maplibre-react-native';
import { handleMapLog } from './tileErrors';

const TILE_CACHE_SIZE_BYTES = 500 * 1024 * 1024;
/** Tile servers ask each app to identify itself. It says nothing about the phone or its user. */
const USER_AGENT = 'Crestline (app.crestline.routes)';

/** Call once, before the first map mounts. */
export async function configureMapLibre(): Promise<void> {
  LogManager.onLog(handleMapLog);
  TransformRequestManager.addHeader({ id: 'user-agent', name: 'User-Agent', value: USER_AGENT });
  await OfflineManager.setMaximumAmbientCacheSize(TILE_CACHE_SIZE_BYTES);
}
