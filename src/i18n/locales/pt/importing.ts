import type { Translation } from '../en';

export const importing: Translation['importing'] = {
  progressTitle: 'Importando',
  phases: {
    reading: 'Lendo o arquivo…',
    parsing: 'Procurando trilhas e waypoints…',
    saving: 'Salvando a rota…',
  },
  filePosition: 'Arquivo {{fileNumber}} de {{fileCount}}',
  unnamedFile: 'Arquivo compartilhado',
  savedBeforeCancel_one: 'Importação cancelada. {{count, number}} rota já tinha sido salva.',
  savedBeforeCancel_other: 'Importação cancelada. {{count, number}} rotas já tinham sido salvas.',
  pickerFailed:
    'Não foi possível abrir o seletor de arquivos. Tente de novo ou compartilhe o arquivo com o Crestline.',
  duplicateTitle: 'Já está na sua biblioteca',
  duplicateMessage: 'Você já importou este arquivo. Importar de novo adiciona uma segunda cópia.',
  editedDuplicateMessage:
    'Você já importou este arquivo e depois editou a rota. Importar de novo adiciona uma cópia sem as suas alterações.',
  openExisting: 'Abrir existente',
  importAgain: 'Reimportar',
  resultsTitle: '{{savedCount}} de {{fileCount}} arquivos importados',
  imported: 'Importada',
  notImported: 'Não importado',
  done: 'Concluir',
  warnings: {
    skippedPointCount_one: '{{count, number}} ponto sem posição válida foi ignorado.',
    skippedPointCount_other: '{{count, number}} pontos sem posição válida foram ignorados.',
    skippedShapeCount_one: '{{count, number}} forma que não é rota foi ignorada.',
    skippedShapeCount_other: '{{count, number}} formas que não são rotas foram ignoradas.',
    truncatedTextCount_one: '{{count, number}} nome ou descrição foi encurtado.',
    truncatedTextCount_other: '{{count, number}} nomes ou descrições foram encurtados.',
  },
  errorHeadings: {
    unsupportedType: 'Tipo de arquivo incompatível',
    unreadable: 'Não foi possível ler o arquivo',
    noRouteData: 'Nenhum dado de rota encontrado',
    tooLarge: 'O arquivo é grande demais',
    notSaved: 'Não foi possível salvar a rota',
  },
  errorReasons: {
    unsupportedExtension:
      'O Crestline abre arquivos GPX, KML e KMZ: exporte a rota em um desses formatos ou descompacte-a antes.',
    inaccessibleFile:
      'O Crestline não conseguiu acessar o arquivo: salve-o neste celular e importe-o de lá.',
    emptyFile: 'O arquivo está vazio: baixe-o ou exporte-o de novo.',
    malformedXml:
      'Ele está danificado, incompleto ou não é um arquivo de rota: baixe-o ou exporte-o de novo.',
    unknownEncoding:
      'Ele usa uma codificação de texto que o Crestline não conhece: exporte-o de novo como UTF-8.',
    entityDeclaration:
      'Ele define entidades XML, que não é seguro abrir: exporte-o de novo no app que o criou.',
    excessiveNesting: 'O conteúdo tem níveis demais: exporte apenas a rota, sem pastas.',
    damagedArchive: 'O arquivo KMZ está danificado ou incompleto: baixe-o ou exporte-o de novo.',
    archiveWithoutKml:
      'O arquivo compactado não contém nenhum KML: descompacte-o e importe as rotas que houver nele.',
    noGeometry:
      'Ele não contém trilhas, rotas nem waypoints: confira se a rota foi incluída na exportação.',
    onlyPolygons: 'Ele contém apenas áreas: desenhe a rota como uma linha e exporte-a de novo.',
    onlyAddresses:
      'Os lugares têm endereço, mas não coordenadas: abra-o no Google Earth e salve-o de novo por lá.',
    onlyNetworkLinks:
      'Ele apenas aponta para um mapa on-line: exporte-o de novo sem a opção de link de rede.',
    fileTooLarge: 'O Crestline abre arquivos de até 50 MB: divida-o ou exporte-o com menos pontos.',
    archiveTooLarge: 'Descompactado, ele passa de 100 MB: divida-o ou exporte-o com menos pontos.',
    tooManyElements:
      'Ele contém mais pontos do que o Crestline consegue abrir: divida-o em arquivos menores.',
    storageFailure:
      'O Crestline não conseguiu gravar no armazenamento do celular: libere espaço e importe o arquivo de novo.',
  },
};
