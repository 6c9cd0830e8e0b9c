import type { ComponentType } from 'react';
import type { MapViewProps, TileCache } from '../map/MapViewProps';
import type { Database } from './Database';
import type { Connectivity, Haptics, Localization } from './device';
import type { DocumentPicker, IncomingFiles, ShareSheet } from './fileExchange';
import type { FileSystem } from './FileSystem';
import type { WeatherSource } from './WeatherSource';

/** A childless rectangle filled with a left-to-right gradient. */
export interface GradientViewProps {
  /** At least two colours. */
  colors: string[];
  /** The position of each colour, ascending from 0 to 1. */
  locations: number[];
  width: number;
  height: number;
}

export interface StorageAdapters {
  database: Database;
  fileSystem: FileSystem;
}

/** Everything that the app needs from the phone. The entry point passes it to App. */
export interface PlatformAdapters extends StorageAdapters {
  documentPicker: DocumentPicker;
  incomingFiles: IncomingFiles;
  shareSheet: ShareSheet;
  connectivity: Connectivity;
  weatherSource: WeatherSource;
  haptics: Haptics;
  localization: Localization;
  tileCache: TileCache;
  MapView: ComponentType<MapViewProps>;
  GradientView: ComponentType<GradientViewProps>;
}
