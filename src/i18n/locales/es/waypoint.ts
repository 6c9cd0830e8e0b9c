import type { Translation } from '../en';

export const waypoint: Translation['waypoint'] = {
  addTitle: 'Añadir waypoint',
  editTitle: 'Editar waypoint',
  coordinates: 'Coordenadas',
  elevation: 'Altitud',
  name: 'Nombre',
  namePlaceholder: 'Nombre del waypoint',
  description: 'Descripción',
  descriptionPlaceholder: 'Opcional',
  symbol: 'Símbolo',
  latitude: 'Latitud',
  longitude: 'Longitud',
  latitudeError: 'Escribe un número entre −90 y 90',
  longitudeError: 'Escribe un número entre −180 y 180',
  dragHint: 'Arrástralo o toca el mapa',
  pin: 'Posición del waypoint',
  added: 'Waypoint añadido',
  saved: 'Waypoint guardado',
  deleted: 'Waypoint eliminado',
  deleteTitle: '¿Eliminar este waypoint?',
  deleteMessage: '«{{name}}» se quitará de esta ruta.',
};
