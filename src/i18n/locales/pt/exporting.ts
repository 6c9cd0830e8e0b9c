import type { Translation } from '../en';

export const exporting: Translation['exporting'] = {
  export: 'Exportar',
  stageTitle: 'Exportar etapa',
  saveToFiles: 'Salvar em arquivos',
  format: 'Formato',
  formatUses: {
    gpx: 'Relógios, GPS de bike, a maioria dos apps',
    kml: 'Google Earth e My Maps',
    kmz: 'KML compactado, mais leve de enviar',
    geojson: 'Cartografia e mapas na web',
  },
  fileName: 'Nome do arquivo',
  adjustedName: 'O arquivo vai se chamar “{{fileName}}”',
  pointCount_one: '{{number}} ponto',
  pointCount_other: '{{number}} pontos',
  waypointCount_one: '{{number}} ponto de interesse',
  waypointCount_other: '{{number}} pontos de interesse',
  originalUnchanged: 'O original não muda',
  kmlDropsTimes:
    'Alguns pontos não têm horário, então este formato omite os horários da linha. O GPX os mantém.',
  sensorData: 'A exportação omite dados de sensores, como batimentos.',
  shareOriginal: 'Compartilhar arquivo original',
  shareOriginalHint:
    'A exportação omite dados de sensores, como batimentos. Aqui vai o arquivo inteiro, sem edições.',
  options: 'Opções',
  activeOptions_one: '{{count}} ativa',
  activeOptions_other: '{{count}} ativas',
  limitPoints: 'Limitar pontos',
  limitPointsHint: 'Para aparelhos que cortam rotas longas',
  limitedPoints: 'Mantém o traçado com {{kept}} de {{total}} pontos',
  limitExceeded: 'Cada linha mantém suas duas pontas, então esta rota passa do limite.',
  allPoints: 'Todos',
  flags: {
    writesRoutesAsTracks: {
      title: 'Rotas planejadas como trilhas',
      hint: 'Omite as que repetem uma trilha',
    },
    omitsWaypoints: { title: 'Omitir pontos de interesse', hint: 'Exporta só a linha' },
    omitsTimestamps: {
      title: 'Omitir datas e horários',
      hint: 'Oculta quando e em que ritmo você foi',
    },
  },
  writing: 'Criando o arquivo…',
  failed: 'Não foi possível exportar o arquivo. Libere espaço e tente de novo.',
  saved: '“{{fileName}}” foi salvo',
  archive: {
    title: 'Exportar como ZIP',
    content_one: '{{number}} rota, como arquivo GPX',
    content_other: '{{number}} rotas, cada uma como arquivo GPX',
    backup: 'Use como backup',
    keepTitle: 'Guarde em um lugar seguro',
    keepText: 'Suas rotas não entram no backup em nuvem do celular.',
    restoreTitle: 'Restaure quando quiser',
    restoreText: 'Descompacte o arquivo, toque em Importar e selecione todos os GPX de uma vez.',
  },
};
