/** Maps each cause of a failed import to its category, which selects the error sheet's heading. */
const CATEGORY_BY_REASON = {
  unsupportedExtension: 'unsupportedType',
  inaccessibleFile: 'unreadable',
  emptyFile: 'unreadable',
  malformedXml: 'unreadable',
  unknownEncoding: 'unreadable',
  entityDeclaration: 'unreadable',
  excessiveNesting: 'unreadable',
  damagedArchive: 'unreadable',
  archiveWithoutKml: 'unreadable',
  noGeometry: 'noRouteData',
  onlyPolygons: 'noRouteData',
  onlyAddresses: 'noRouteData',
  onlyNetworkLinks: 'noRouteData',
  fileTooLarge: 'tooLarge',
  archiveTooLarge: 'tooLarge',
  tooManyElements: 'tooLarge',
  storageFailure: 'notSaved',
} as const;

export type ImportErrorReason = keyof typeof CATEGORY_BY_REASON;

export class ImportError extends Error {
  readonly reason: ImportErrorReason;
  readonly category: (typeof CATEGORY_BY_REASON)[ImportErrorReason];

  constructor(reason: ImportErrorReason, cause?: unknown) {
    super(`Import failed with reason "${reason}"`, { cause });
    this.name = 'ImportError';
    this.reason = reason;
    this.category = CATEGORY_BY_REASON[reason];
  }
}
