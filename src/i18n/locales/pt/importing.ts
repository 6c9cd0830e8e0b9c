import type { Translation } from '../en';

export const importing: Translation['importing'] = {
  errorHeadings: {
    unsupportedType: 'Tipo de arquivo não compatível',
    unreadable: 'Não foi possível ler o arquivo',
    noRouteData: 'Nenhum dado de rota encontrado',
    tooLarge: 'O arquivo é grande demais',
    notSaved: 'Não foi possível salvar a rota',
  },
};
