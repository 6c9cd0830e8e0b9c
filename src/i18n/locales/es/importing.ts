import type { Translation } from '../en';

export const importing: Translation['importing'] = {
  progressTitle: 'Importando',
  phases: {
    reading: 'Leyendo el archivo…',
    parsing: 'Buscando tracks y waypoints…',
    saving: 'Guardando la ruta…',
  },
  filePosition: 'Archivo {{fileNumber}} de {{fileCount}}',
  unnamedFile: 'Archivo compartido',
  savedBeforeCancel_one: 'Importación cancelada. Ya se había guardado {{count, number}} ruta.',
  savedBeforeCancel_other: 'Importación cancelada. Ya se habían guardado {{count, number}} rutas.',
  pickerFailed:
    'No se pudo abrir el selector de archivos. Vuelve a intentarlo o comparte el archivo con Crestline.',
  duplicateTitle: 'Ya está en tu biblioteca',
  duplicateMessage:
    'Ya importaste este archivo. Si lo importas de nuevo, se añade una segunda copia.',
  editedDuplicateMessage:
    'Ya importaste este archivo y después editaste la ruta. Si lo importas de nuevo, se añade una copia sin tus cambios.',
  openExisting: 'Abrir existente',
  importAgain: 'Reimportar',
  resultsTitle: '{{savedCount}} de {{fileCount}} archivos importados',
  imported: 'Importada',
  notImported: 'No se importó',
  done: 'Listo',
  warnings: {
    skippedPointCount_one: 'Se omitió {{count, number}} punto sin posición válida.',
    skippedPointCount_other: 'Se omitieron {{count, number}} puntos sin posición válida.',
    skippedShapeCount_one: 'Se omitió {{count, number}} forma que no es una ruta.',
    skippedShapeCount_other: 'Se omitieron {{count, number}} formas que no son rutas.',
    truncatedTextCount_one: 'Se acortó {{count, number}} nombre o descripción.',
    truncatedTextCount_other: 'Se acortaron {{count, number}} nombres o descripciones.',
  },
  errorHeadings: {
    unsupportedType: 'Tipo de archivo no compatible',
    unreadable: 'No se pudo leer el archivo',
    noRouteData: 'No se encontraron datos de ruta',
    tooLarge: 'El archivo es demasiado grande',
    notSaved: 'No se pudo guardar la ruta',
  },
  errorReasons: {
    unsupportedExtension:
      'Crestline abre archivos GPX, KML y KMZ: exporta la ruta en uno de estos formatos o descomprímela antes.',
    inaccessibleFile:
      'Crestline no pudo acceder al archivo: guárdalo en este teléfono e impórtalo desde ahí.',
    emptyFile: 'El archivo está vacío: descárgalo o expórtalo de nuevo.',
    malformedXml:
      'Está dañado, incompleto o no es un archivo de ruta: descárgalo o expórtalo de nuevo.',
    unknownEncoding:
      'Usa una codificación de texto que Crestline no conoce: expórtalo de nuevo como UTF-8.',
    entityDeclaration:
      'Define entidades XML, que no es seguro abrir: expórtalo de nuevo desde la app que lo creó.',
    excessiveNesting: 'Su contenido tiene demasiados niveles: exporta solo la ruta, sin carpetas.',
    damagedArchive: 'El archivo KMZ está dañado o incompleto: descárgalo o expórtalo de nuevo.',
    archiveWithoutKml:
      'El archivo comprimido no contiene ningún KML: descomprímelo e importa las rutas que haya dentro.',
    noGeometry:
      'No contiene tracks, rutas ni waypoints: comprueba que la ruta se incluyó al exportarlo.',
    onlyPolygons: 'Solo contiene áreas: dibuja la ruta como una línea y expórtala de nuevo.',
    onlyAddresses:
      'Sus lugares tienen dirección, pero no coordenadas: ábrelo en Google Earth y guárdalo de nuevo desde ahí.',
    onlyNetworkLinks:
      'Solo enlaza a un mapa en línea: expórtalo de nuevo sin la opción de enlace de red.',
    fileTooLarge: 'Crestline abre archivos de hasta 50 MB: divídelo o expórtalo con menos puntos.',
    archiveTooLarge: 'Descomprimido ocupa más de 100 MB: divídelo o expórtalo con menos puntos.',
    tooManyElements:
      'Contiene más puntos de los que Crestline puede abrir: divídelo en archivos más pequeños.',
    storageFailure:
      'Crestline no pudo escribir en el almacenamiento del teléfono: libera espacio e importa el archivo de nuevo.',
  },
};
