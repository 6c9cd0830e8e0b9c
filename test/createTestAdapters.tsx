import { View } from 'react-native';
import { createMemoryStorage } from '../dev/standIns/createMemoryStorage';
import { FakeWeatherSource } from '../dev/standIns/FakeWeatherSource';
import type { Connectivity, LocalePreferences } from '../src/platform/device';
import type { ExternalFile, IncomingFiles, OutgoingFile } from '../src/platform/fileExchange';
import type { GradientViewProps, PlatformAdapters } from '../src/platform/PlatformAdapters';
import { FakeMapView } from './FakeMapView';

class FakeConnectivity implements Connectivity {
  private isConnected = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  subscribe(listener: (isConnected: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => void this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    this.listeners.forEach(listener => listener(isConnected));
  }
}

class FakeIncomingFiles implements IncomingFiles {
  private readonly pendingShares: ExternalFile[][] = [];
  private listener?: (files: ExternalFile[]) => void;

  subscribe(listener: (files: ExternalFile[]) => void) {
    this.listener = listener;
    this.pendingShares.splice(0).forEach(files => listener(files));
    return () => (this.listener = undefined);
  }

  /** Before the app has started, the files wait as they do on a cold start. */
  shareFiles(files: ExternalFile[]) {
    if (this.listener) {
      this.listener(files);
    } else {
      this.pendingShares.push(files);
    }
  }
}

export type TestAdapters = Awaited<ReturnType<typeof createTestAdapters>>;

/** Returns the adapters of a fresh install on an online British phone. */
export async function createTestAdapters(preferences: Partial<LocalePreferences> = {}) {
  return {
    ...(await createMemoryStorage()),
    documentPicker: {
      pickFiles: jest.fn<Promise<ExternalFile[]>, []>().mockResolvedValue([]),
      saveFile: jest.fn<Promise<boolean>, [OutgoingFile]>().mockResolvedValue(true),
    },
    incomingFiles: new FakeIncomingFiles(),
    shareSheet: { shareFile: jest.fn<Promise<boolean>, [OutgoingFile]>().mockResolvedValue(true) },
    connectivity: new FakeConnectivity(),
    weatherSource: new FakeWeatherSource(),
    haptics: { playEffect: jest.fn() },
    localization: {
      getPreferences: (): LocalePreferences => ({
        languageTags: ['en-GB'],
        units: 'metric',
        tempUnit: 'C',
        uses24HourClock: true,
        ...preferences,
      }),
    },
    tileCache: { clear: jest.fn<Promise<void>, []>().mockResolvedValue() },
    MapView: FakeMapView,
    GradientView: (props: GradientViewProps) => <View testID="gradient" {...props} />,
  } satisfies PlatformAdapters;
}
