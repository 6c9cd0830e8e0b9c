import type { Translation } from '../en';

export const route: Translation['route'] = {
  menu: 'Menu da rota',
  mapStyle: 'Estilo do mapa',
  noElevation: 'Esta rota não tem dados de altitude',
  waypointsOnly: 'Esta rota não tem traçado. Toque e segure no mapa para adicionar um ponto.',
  loadErrorTitle: 'Não foi possível abrir a rota',
  loadErrorMessage: 'O armazenamento do celular não respondeu. A rota continua salva.',
  notFoundTitle: 'Rota não encontrada',
  notFoundMessage: 'Ela não está mais na sua biblioteca.',
  stats: {
    distance: 'Distância',
    gain: 'Subida',
    loss: 'Descida',
    duration: 'Duração',
    highest: 'Máxima',
    lowest: 'Mínima',
    waypoints: 'Pontos de interesse',
  },
  overlays: {
    elevation: 'Altitude',
    slope: 'Inclinação',
    weather: 'Clima',
    needsElevation: 'Esta camada precisa de dados de altitude, e a rota não os tem',
  },
  showLevel: {
    summary: 'Mostrar o mapa',
    profile: 'Mostrar o perfil de altitude',
    full: 'Mostrar todos os detalhes',
  },
  profile: {
    label: 'Perfil de altitude',
    hint: 'Arraste pelo perfil',
  },
};
