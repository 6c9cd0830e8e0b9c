import type { Translation } from '../en';

export const route: Translation['route'] = {
  menu: 'Menú de la ruta',
  mapStyle: 'Estilo del mapa',
  noElevation: 'Esta ruta no tiene datos de altitud',
  waypointsOnly: 'Esta ruta no tiene trazado. Mantén pulsado el mapa para añadir un punto.',
  loadErrorTitle: 'No se pudo abrir la ruta',
  loadErrorMessage: 'El almacenamiento del teléfono no respondió. La ruta sigue guardada.',
  notFoundTitle: 'Ruta no encontrada',
  notFoundMessage: 'Ya no está en tu biblioteca.',
  stats: {
    distance: 'Distancia',
    gain: 'Subida',
    loss: 'Bajada',
    duration: 'Duración',
    highest: 'Máxima',
    lowest: 'Mínima',
    waypoints: 'Puntos de interés',
  },
  overlays: {
    elevation: 'Altitud',
    slope: 'Pendiente',
    weather: 'Tiempo',
    needsElevation: 'Esta capa necesita datos de altitud y la ruta no los tiene',
  },
  showLevel: {
    summary: 'Mostrar el mapa',
    profile: 'Mostrar el perfil de altitud',
    full: 'Mostrar todos los detalles',
  },
  profile: {
    label: 'Perfil de altitud',
    hint: 'Desliza por el perfil',
  },
};
