import type { ExternalFile, OutgoingFile } from '../../src/platform/fileExchange';
import type { LocalePreferences } from '../../src/platform/device';
import type { PlatformAdapters } from '../../src/platform/PlatformAdapters';
import { createPreviewWeatherSource } from './createPreviewWeatherSource';
import { PreviewMapView } from './map/PreviewMapView';
import { openPreviewStorage } from './openPreviewStorage';
import { PreviewGradientView } from './PreviewGradientView';

export async function createPreviewAdapters(
  parameters: URLSearchParams,
): Promise<PlatformAdapters> {
  const { database, fileSystem } = await openPreviewStorage(parameters.get('samples') !== 'none');

  function addFiles(files: FileList | null | undefined): ExternalFile[] {
    return [...(files ?? [])].map(file => fileSystem.addExternalFile(file.name, file));
  }

  async function downloadFile({ path, name, mimeType }: OutgoingFile): Promise<boolean> {
    const href = URL.createObjectURL(new Blob([fileSystem.getFile(path)], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    return true;
  }

  return {
    database,
    fileSystem,
    documentPicker: {
      pickFiles: async () => addFiles(await openFileInput()),
      saveFile: downloadFile,
    },
    // Dropping files on the page acts as sharing them from another app.
    incomingFiles: {
      subscribe: listener =>
        subscribeToEvents(['dragover', 'drop'], event => {
          event.preventDefault();
          if (event.type === 'drop') {
            listener(addFiles(event.dataTransfer?.files));
          }
        }),
    },
    shareSheet: { shareFile: downloadFile },
    connectivity: {
      subscribe: listener => {
        listener(navigator.onLine);
        return subscribeToEvents(['online', 'offline'], () => listener(navigator.onLine));
      },
    },
    weatherSource: createPreviewWeatherSource(parameters.get('weather')),
    haptics: { playEffect: () => undefined },
    localization: { getPreferences: getBrowserPreferences },
    tileCache: { clear: async () => undefined },
    MapView: PreviewMapView,
    GradientView: PreviewGradientView,
  };
}

function openFileInput(): Promise<FileList | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
    input.onchange = input.oncancel = () => resolve(input.files);
    input.click();
  });
}

function subscribeToEvents<Type extends keyof WindowEventMap>(
  types: Type[],
  listener: (event: WindowEventMap[Type]) => void,
): () => void {
  types.forEach(type => addEventListener(type, listener));
  return () => types.forEach(type => removeEventListener(type, listener));
}

function getBrowserPreferences(): LocalePreferences {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  const isUnitedStates = locale.endsWith('-US');
  return {
    languageTags: [locale],
    units: isUnitedStates ? 'imperial' : 'metric',
    tempUnit: isUnitedStates ? 'F' : 'C',
    uses24HourClock: !hour12,
  };
}
