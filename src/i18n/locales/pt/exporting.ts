import type { Translation } from '../en';

export const exporting: Translation['exporting'] = {
  export: 'Exportar',
  stageTitle: 'Exportar etapa',
  saveToFiles: 'Salvar em arquivos',
  format: 'Formato',
  formatUses: {
    gpx: 'Relógios, GPS de bike, a maioria dos apps',
    kml: 'Google Earth e My Maps',
    kmz: 'KML compactado, mais leve para enviar',
    geojson: 'Cartografia e mapas na web',
  },
  fileName: 'Nome do arquivo',
  adjustedName: 'O arquivo vai se chamar “{{fileName}}”',
  pointCount_one: '{{count, number}} ponto',
  pointCount_other: '{{count, number}} pontos',
  originalUnchanged: 'O original não muda',
  kmlDropsTimes:
    'Alguns pontos não têm horário, então este formato omite os horários da linha. O GPX os mantém.',
  sensorData: 'A exportação omite dados de sensores, como a frequência cardíaca.',
  shareOriginal: 'Compartilhar arquivo original',
  shareOriginalHint:
    'A exportação omite dados de sensores, como a frequência cardíaca. Esta opção envia o arquivo inteiro, sem edições.',
  options: 'Opções',
  activeOptions_one: '{{count, number}} ativa',
  activeOptions_other: '{{count, number}} ativas',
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
    omitsWaypoints: { title: 'Omitir waypoints', hint: 'Exporta só o traçado' },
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
    content_one: '{{count, number}} rota, como arquivo GPX',
    content_other: '{{count, number}} rotas, cada uma como arquivo GPX',
    backup: 'Use como backup',
    keepTitle: 'Guarde em um lugar seguro',
    keepText: 'Suas rotas não entram no backup em nuvem do celular.',
    restoreTitle: 'Restaure quando quiser',
    restoreText:
      'Descompacte o arquivo, toque em Importar e selecione todos os GPX de uma vez. Uma rota muito grande volta em partes que você pode unir.',
  },
};
