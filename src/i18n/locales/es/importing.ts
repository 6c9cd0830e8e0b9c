import type { Translation } from '../en';

export const importing: Translation['importing'] = {
  errorHeadings: {
    unsupportedType: 'Tipo de archivo no compatible',
    unreadable: 'No se pudo leer el archivo',
    noRouteData: 'No se encontraron datos de ruta',
    tooLarge: 'El archivo es demasiado grande',
    notSaved: 'No se pudo guardar la ruta',
  },
};
