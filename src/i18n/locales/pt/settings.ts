import type { Translation } from '../en';

export const settings: Translation['settings'] = {
  title: 'Configurações',
  about: 'Sobre',
  openUrlFailed: 'Não foi possível abrir {{url}}',
  units: {
    title: 'Unidades',
    distance: 'Distância',
    metric: 'Métrico',
    imperial: 'Imperial',
    temperature: 'Temperatura',
    celsius: 'Graus Celsius',
    fahrenheit: 'Graus Fahrenheit',
  },
  map: { title: 'Mapa', defaultStyle: 'Estilo padrão' },
  cache: {
    clear: 'Limpar o cache do mapa',
    confirmTitle: 'Limpar o cache do mapa?',
    confirmMessage:
      'As áreas do mapa que você já viu não vão aparecer offline até você abri-las de novo com internet. Suas rotas continuam salvas.',
    confirm: 'Limpar',
    clearing: 'Limpando o cache…',
    cleared: 'Cache do mapa limpo',
    clearFailed: 'Não foi possível limpar o cache do mapa. Tente de novo.',
  },
  privacy: {
    title: 'Privacidade',
    weatherTitle: 'Fonte da previsão',
    weatherNote:
      'As coordenadas da rota são enviadas ao serviço de previsão Open-Meteo somente quando a camada Clima está ativada.',
    accountTitle: 'Sem conta nem rastreamento',
    accountNote:
      'Os servidores de mapas veem seu endereço IP e a área que você consulta. Seus arquivos ficam neste celular.',
    backupTitle: 'Sem backup na nuvem',
    backupNote:
      'Para guardar uma cópia, toque e segure uma rota na biblioteca, selecione todas e exporte.',
  },
  credits: {
    title: 'Dados do mapa e licenças',
    groups: { maps: 'Mapas', weather: 'Previsão e horário', fonts: 'Fontes e ícones' },
    descriptions: {
      mapData: 'Dados © colaboradores do OpenStreetMap · ODbL',
      tileSchema: 'Esquema de blocos © OpenMapTiles · CC BY 4.0',
      tileServer: 'Hospedagem dos blocos do mapa',
      terrain: 'Relevo e imagens © Mapterhorn',
      contours: 'Curvas de nível do relevo do Mapterhorn',
      renderer: 'Desenho do mapa · BSD 2-Clause e MIT',
      forecasts: 'Previsões · CC BY 4.0',
      timeZones: 'Fusos horários do OpenStreetMap · ODbL',
      appFont: 'Texto do app · SIL Open Font License 1.1',
      mapFont: 'Rótulos do mapa · SIL Open Font License 1.1',
      ionicons: 'Ícones da Ionic · MIT',
      materialIcons: 'Ícones da Pictogrammers · Apache 2.0',
    },
  },
};
