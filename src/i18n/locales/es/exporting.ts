import type { Translation } from '../en';

export const exporting: Translation['exporting'] = {
  export: 'Exportar',
  stageTitle: 'Exportar etapa',
  saveToFiles: 'Guardar en archivos',
  format: 'Formato',
  formatUses: {
    gpx: 'Relojes, GPS de bici, la mayoría de apps',
    kml: 'Google Earth y My Maps',
    kmz: 'KML comprimido, ocupa menos',
    geojson: 'Cartografía y mapas web',
  },
  fileName: 'Nombre del archivo',
  adjustedName: 'El archivo se llamará «{{fileName}}»',
  pointCount_one: '{{count, number}} punto',
  pointCount_other: '{{count, number}} puntos',
  originalUnchanged: 'El original no cambia',
  kmlDropsTimes:
    'Algunos puntos no tienen hora, así que este formato omite las horas de su línea. GPX las conserva.',
  sensorData: 'Al exportar se omiten los datos de sensores, como el pulso.',
  shareOriginal: 'Compartir archivo original',
  shareOriginalHint:
    'Al exportar se omiten los datos de sensores, como el pulso. Así envías el archivo entero, sin editar.',
  options: 'Opciones',
  activeOptions_one: '{{count, number}} activa',
  activeOptions_other: '{{count, number}} activas',
  limitPoints: 'Limitar puntos',
  limitPointsHint: 'Para dispositivos que cortan las rutas largas',
  limitedPoints: 'Conserva la forma con {{kept}} de {{total}} puntos',
  limitExceeded: 'Cada línea conserva sus dos extremos, así que esta ruta supera el límite.',
  allPoints: 'Todos',
  flags: {
    writesRoutesAsTracks: {
      title: 'Rutas planificadas como tracks',
      hint: 'Omite las que repiten un track',
    },
    omitsWaypoints: { title: 'Omitir waypoints', hint: 'Exporta solo el trazado' },
    omitsTimestamps: { title: 'Omitir fechas y horas', hint: 'Oculta cuándo y a qué ritmo fuiste' },
  },
  writing: 'Creando el archivo…',
  failed: 'No se pudo exportar el archivo. Libera espacio y vuelve a intentarlo.',
  saved: 'Se guardó «{{fileName}}»',
  archive: {
    title: 'Exportar como ZIP',
    content_one: '{{count, number}} ruta, como archivo GPX',
    content_other: '{{count, number}} rutas, cada una como archivo GPX',
    backup: 'Úsalo como copia de seguridad',
    keepTitle: 'Guárdalo en un lugar seguro',
    keepText: 'Tus rutas no se incluyen en la copia en la nube del teléfono.',
    restoreTitle: 'Restaura cuando quieras',
    restoreText:
      'Descomprime el archivo, toca Importar y selecciona todos los GPX a la vez. Una ruta muy grande vuelve en partes que puedes unir.',
  },
};
