import type { Translation } from '../en';

export const waypoint: Translation['waypoint'] = {
  addTitle: 'Adicionar waypoint',
  editTitle: 'Editar waypoint',
  coordinates: 'Coordenadas',
  elevation: 'Altitude',
  name: 'Nome',
  namePlaceholder: 'Nome do waypoint',
  description: 'Descrição',
  descriptionPlaceholder: 'Opcional',
  symbol: 'Símbolo',
  latitude: 'Latitude',
  longitude: 'Longitude',
  latitudeError: 'Digite um número de −90 a 90',
  longitudeError: 'Digite um número de −180 a 180',
  dragHint: 'Arraste ou toque no mapa',
  pin: 'Posição do waypoint',
  added: 'Waypoint adicionado',
  saved: 'Waypoint salvo',
  deleted: 'Waypoint excluído',
  deleteTitle: 'Excluir este waypoint?',
  deleteMessage: '“{{name}}” será removido desta rota.',
};
