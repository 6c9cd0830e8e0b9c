import type { Translation } from '../en';

export const waypoint: Translation['waypoint'] = {
  addTitle: 'Adicionar ponto',
  editTitle: 'Editar ponto',
  coordinates: 'Coordenadas',
  elevation: 'Altitude',
  name: 'Nome',
  namePlaceholder: 'Nome do ponto',
  description: 'Descrição',
  descriptionPlaceholder: 'Opcional',
  symbol: 'Símbolo',
  latitude: 'Latitude',
  longitude: 'Longitude',
  latitudeError: 'Digite um número de −90 a 90',
  longitudeError: 'Digite um número de −180 a 180',
  dragHint: 'Arraste o marcador para movê-lo',
  pin: 'Posição do ponto',
  added: 'Ponto adicionado',
  saved: 'Ponto salvo',
  deleted: 'Ponto excluído',
  deleteTitle: 'Excluir este ponto?',
  deleteMessage: '“{{name}}” será removido desta rota.',
};
