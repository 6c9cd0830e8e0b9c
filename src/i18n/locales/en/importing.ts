export const importing = {
  progressTitle: 'Importing',
  phases: {
    reading: 'Reading the file…',
    parsing: 'Finding tracks and waypoints…',
    saving: 'Saving the route…',
  },
  filePosition: 'File {{fileNumber}} of {{fileCount}}',
  unnamedFile: 'Shared file',
  savedBeforeCancel_one: 'Import cancelled. {{count, number}} route was already saved.',
  savedBeforeCancel_other: 'Import cancelled. {{count, number}} routes were already saved.',
  pickerFailed: 'The file picker could not be opened. Try again, or share the file to Crestline.',
  duplicateTitle: 'Already in your Library',
  duplicateMessage: 'You have imported this file before. Importing it again adds a second copy.',
  editedDuplicateMessage:
    'You have imported this file before and edited the route since. Importing it again adds a copy without your changes.',
  openExisting: 'Open existing',
  importAgain: 'Import again',
  resultsTitle: 'Imported {{savedCount}} of {{fileCount}} files',
  imported: 'Imported',
  notImported: 'Not imported',
  done: 'Done',
  warnings: {
    skippedPointCount_one: 'Skipped {{count, number}} point without a valid position.',
    skippedPointCount_other: 'Skipped {{count, number}} points without a valid position.',
    skippedShapeCount_one: 'Skipped {{count, number}} shape that is not a route.',
    skippedShapeCount_other: 'Skipped {{count, number}} shapes that are not routes.',
    truncatedTextCount_one: 'Shortened {{count, number}} long name or description.',
    truncatedTextCount_other: 'Shortened {{count, number}} long names or descriptions.',
  },
  errorHeadings: {
    unsupportedType: 'Unsupported file type',
    unreadable: 'File could not be read',
    noRouteData: 'No route data found',
    tooLarge: 'File is too large',
    notSaved: 'Route could not be saved',
  },
  errorReasons: {
    unsupportedExtension:
      'Crestline opens GPX, KML and KMZ files, so export the route in one of these formats or unzip it first.',
    inaccessibleFile:
      'Crestline could not get the file from where it is stored, so save it to this phone and import it from there.',
    emptyFile: 'The file is empty, so download or export it again.',
    malformedXml: 'It is damaged, incomplete or not a route file, so download or export it again.',
    unknownEncoding:
      'It uses a text encoding that Crestline does not know, so export it again as UTF-8.',
    entityDeclaration:
      'It defines XML entities, which are not safe to open, so export it again from the app that made it.',
    excessiveNesting:
      'Its contents are nested too deeply, so export the route on its own, without folders.',
    damagedArchive: 'The KMZ archive is damaged or incomplete, so download or export it again.',
    archiveWithoutKml:
      'The archive holds no KML file, so unzip it and import any route files inside.',
    noGeometry:
      'It holds no tracks, routes or waypoints, so check that the route was included when it was exported.',
    onlyPolygons: 'It holds only areas, so draw the route as a line and export it again.',
    onlyAddresses:
      'Its places have addresses but no coordinates, so open it in Google Earth and save it again from there.',
    onlyNetworkLinks:
      'It only links to an online map, so export it again with the network link option turned off.',
    fileTooLarge: 'Crestline opens files up to 50 MB, so split it or export it with fewer points.',
    archiveTooLarge: 'It unpacks to more than 100 MB, so split it or export it with fewer points.',
    tooManyElements:
      'It holds more points than Crestline can open, so split it into smaller files.',
    storageFailure:
      'Crestline could not write to this phone’s storage, so free up some space and import the file again.',
  },
};
