import { createI18n } from '../../src/i18n/createI18n';
import { getFallbackNames } from '../../src/i18n/getFallbackNames';
import { importRoute } from '../../src/services/import/importRoute';
import { requireRouteDetail } from '../../src/services/requireRouteDetail';
import type { RouteDetail } from '../../src/types/route';
import type { MemoryStorage } from './createMemoryStorage';

/** Imports content through the real import service and loads the stored route. */
export async function importContent(
  storage: MemoryStorage,
  fileName: string,
  content: BlobPart,
): Promise<RouteDetail> {
  const file = storage.fileSystem.addExternalFile(fileName, content);
  const fallbackNames = getFallbackNames(createI18n(['en']).t);
  const { route } = await importRoute(storage, file, { fallbackNames, allowsDuplicate: true });
  return requireRouteDetail(storage, route.id);
}
