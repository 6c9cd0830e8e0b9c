import type { Translation } from '../en';

export const waypoint: Translation['waypoint'] = {
  addTitle: 'Añadir punto',
  editTitle: 'Editar punto',
  coordinates: 'Coordenadas',
  elevation: 'Altitud',
  name: 'Nombre',
  namePlaceholder: 'Nombre del punto',
  description: 'Descripción',
  descriptionPlaceholder: 'Opcional',
  symbol: 'Símbolo',
  latitude: 'Latitud',
  longitude: 'Longitud',
  latitudeError: 'Escribe un número entre −90 y 90',
  longitudeError: 'Escribe un número entre −180 y 180',
  dragHint: 'Arrastra el marcador para moverlo',
  pin: 'Posición del punto',
  added: 'Punto añadido',
  saved: 'Punto guardado',
  deleted: 'Punto eliminado',
  deleteTitle: '¿Eliminar este punto?',
  deleteMessage: '«{{name}}» se quitará de esta ruta.',
};
