import type { Translation } from '../en';

export const route: Translation['route'] = {
  menu: 'Menu da rota',
  mapStyle: 'Estilo do mapa',
  noElevation: 'Esta rota não tem dados de altitude',
  waypointsOnly: 'Esta rota não tem traçado, apenas waypoints.',
  loadErrorTitle: 'Não foi possível abrir a rota',
  loadErrorMessage: 'O armazenamento do celular não respondeu. A rota continua salva.',
  notFoundTitle: 'Rota não encontrada',
  notFoundMessage: 'Ela não está mais na sua biblioteca.',
  stats: {
    distance: 'Distância',
    gain: 'Subida',
    loss: 'Descida',
    duration: 'Duração',
    highest: 'Altitude máx.',
    lowest: 'Altitude mín.',
    waypoints: 'Waypoints',
  },
  overlays: {
    elevation: 'Altitude',
    slope: 'Inclinação',
    weather: 'Clima',
    needsElevation: 'Esta camada precisa de dados de altitude, que a rota não tem',
  },
  showLevel: {
    summary: 'Mostrar o mapa',
    profile: 'Mostrar o perfil de altitude',
    full: 'Mostrar todos os detalhes',
  },
  selection: {
    announcement: 'No mapa: {{title}}',
    showList: 'Voltar à lista',
    clear: 'Limpar seleção',
  },
  profile: {
    label: 'Perfil de altitude',
    hint: 'Deslize o dedo pelo perfil',
  },
};
