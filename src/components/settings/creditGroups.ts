import type { Translation } from '../../i18n/locales/en';

type CreditTexts = Translation['settings']['credits'];

interface Credit {
  name: string;
  /** Names the text that says what the app uses and under which licence. */
  descriptionKey: keyof CreditTexts['descriptions'];
  url: string;
}

interface CreditGroup {
  titleKey: keyof CreditTexts['groups'];
  credits: Credit[];
}

/** A test checks that this list covers every attribution and tile server in the map styles. */
export const CREDIT_GROUPS: CreditGroup[] = [
  {
    titleKey: 'maps',
    credits: [
      {
        name: 'OpenStreetMap',
        descriptionKey: 'mapData',
        url: 'https://www.openstreetmap.org/copyright',
      },
      { name: 'OpenMapTiles', descriptionKey: 'tileSchema', url: 'https://openmaptiles.org' },
      { name: 'OpenFreeMap', descriptionKey: 'tileServer', url: 'https://openfreemap.org' },
      { name: 'Mapterhorn', descriptionKey: 'terrain', url: 'https://mapterhorn.com/attribution' },
      { name: 'VersaTiles', descriptionKey: 'contours', url: 'https://versatiles.org/sources' },
      { name: 'MapLibre', descriptionKey: 'renderer', url: 'https://maplibre.org' },
    ],
  },
  {
    titleKey: 'weather',
    credits: [
      { name: 'Open-Meteo', descriptionKey: 'forecasts', url: 'https://open-meteo.com' },
      {
        name: 'Timezone Boundary Builder',
        descriptionKey: 'timeZones',
        url: 'https://github.com/evansiroky/timezone-boundary-builder',
      },
    ],
  },
  {
    titleKey: 'fonts',
    credits: [
      { name: 'Inter', descriptionKey: 'appFont', url: 'https://rsms.me/inter' },
      { name: 'Noto Sans', descriptionKey: 'mapFont', url: 'https://notofonts.github.io' },
      { name: 'Ionicons', descriptionKey: 'ionicons', url: 'https://ionic.io/ionicons' },
      {
        name: 'Material Design Icons',
        descriptionKey: 'materialIcons',
        url: 'https://pictogrammers.com/docs/general/license',
      },
    ],
  },
];
