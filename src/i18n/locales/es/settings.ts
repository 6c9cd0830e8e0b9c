import type { Translation } from '../en';

export const settings: Translation['settings'] = {
  title: 'Ajustes',
  about: 'Acerca de',
  openUrlFailed: 'No se pudo abrir {{url}}',
  units: {
    title: 'Unidades',
    distance: 'Distancia',
    metric: 'Métrico',
    imperial: 'Imperial',
    temperature: 'Temperatura',
    celsius: 'Grados Celsius',
    fahrenheit: 'Grados Fahrenheit',
  },
  map: { title: 'Mapa', defaultStyle: 'Estilo por defecto' },
  cache: {
    clear: 'Borrar la caché del mapa',
    confirmTitle: '¿Borrar la caché del mapa?',
    confirmMessage:
      'Las zonas del mapa que has visto no se mostrarán sin conexión hasta que vuelvas a verlas con internet. Tus rutas se conservan.',
    confirm: 'Borrar',
    clearing: 'Borrando la caché…',
    cleared: 'Caché del mapa borrada',
    clearFailed: 'No se pudo borrar la caché del mapa. Vuelve a intentarlo.',
  },
  privacy: {
    title: 'Privacidad',
    weatherTitle: 'Fuente del pronóstico',
    weatherNote:
      'Las coordenadas de la ruta se envían al servicio de pronóstico Open-Meteo solo cuando la capa Tiempo está activada.',
    accountTitle: 'Sin cuenta ni rastreo',
    accountNote:
      'Los servidores de mapas ven tu dirección IP y la zona que miras. Tus archivos se quedan en este teléfono.',
    backupTitle: 'Sin copia en la nube',
    backupNote:
      'Para guardar una copia, mantén pulsada una ruta en la biblioteca, selecciona todas y exporta.',
  },
  credits: {
    title: 'Datos del mapa y licencias',
    groups: { maps: 'Mapas', weather: 'Pronóstico y hora', fonts: 'Fuentes e iconos' },
    descriptions: {
      mapData: 'Datos © colaboradores de OpenStreetMap · ODbL',
      tileSchema: 'Esquema de teselas © OpenMapTiles · CC BY 4.0',
      tileServer: 'Alojamiento de las teselas del mapa',
      terrain: 'Relieve e imágenes © Mapterhorn',
      contours: 'Curvas de nivel del relieve de Mapterhorn',
      renderer: 'Dibujo del mapa · BSD 2-Clause y MIT',
      forecasts: 'Pronósticos · CC BY 4.0',
      timeZones: 'Zonas horarias de OpenStreetMap · ODbL',
      appFont: 'Texto de la app · SIL Open Font License 1.1',
      mapFont: 'Rótulos del mapa · SIL Open Font License 1.1',
      ionicons: 'Iconos de Ionic · MIT',
      materialIcons: 'Iconos de Pictogrammers · Apache 2.0',
    },
  },
};
