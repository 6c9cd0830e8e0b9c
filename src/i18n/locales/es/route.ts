import type { Translation } from '../en';

export const route: Translation['route'] = {
  menu: 'Menú de la ruta',
  mapStyle: 'Estilo del mapa',
  noElevation: 'Esta ruta no tiene datos de altitud',
  waypointsOnly: 'Esta ruta no tiene trazado, solo waypoints.',
  loadErrorTitle: 'No se pudo abrir la ruta',
  loadErrorMessage: 'El almacenamiento del teléfono no respondió. La ruta sigue guardada.',
  notFoundTitle: 'Ruta no encontrada',
  notFoundMessage: 'Ya no está en tu biblioteca.',
  stats: {
    distance: 'Distancia',
    gain: 'Ascenso',
    loss: 'Descenso',
    duration: 'Duración',
    highest: 'Altitud máx.',
    lowest: 'Altitud mín.',
    waypoints: 'Waypoints',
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
  selection: {
    announcement: 'En el mapa: {{title}}',
    showList: 'Volver a la lista',
    clear: 'Quitar la selección',
  },
  profile: {
    label: 'Perfil de altitud',
    hint: 'Desliza el dedo por el perfil',
  },
};
