export const settings = {
  title: 'Settings',
  about: 'About',
  openUrlFailed: 'Could not open {{url}}',
  units: {
    title: 'Units',
    distance: 'Distance',
    metric: 'Metric',
    imperial: 'Imperial',
    temperature: 'Temperature',
    celsius: 'Degrees Celsius',
    fahrenheit: 'Degrees Fahrenheit',
  },
  map: { title: 'Map', defaultStyle: 'Default map style' },
  cache: {
    clear: 'Clear map cache',
    confirmTitle: 'Clear the map cache?',
    confirmMessage:
      'The map areas that you have viewed will no longer show offline until you view them online again. Your routes stay.',
    confirm: 'Clear',
    clearing: 'Clearing map cache…',
    cleared: 'Map cache cleared',
    clearFailed: 'The map cache could not be cleared. Try again.',
  },
  privacy: {
    title: 'Privacy',
    weatherTitle: 'Weather source',
    weatherNote:
      'Route coordinates are sent to the Open-Meteo forecast service only when the Weather overlay is on.',
    accountTitle: 'No account, no analytics',
    accountNote:
      'Map servers see your IP address and which map area you look at. Your files stay on this phone.',
    backupTitle: 'No cloud backup',
    backupNote: 'To keep a copy, press and hold a route in the Library, select all and export.',
  },
  credits: {
    title: 'Map data and licences',
    groups: { maps: 'Maps', weather: 'Weather and time', fonts: 'Fonts and icons' },
    descriptions: {
      mapData: 'Data © OpenStreetMap contributors · ODbL',
      tileSchema: 'Tile schema © OpenMapTiles · CC BY 4.0',
      tileServer: 'Map tile hosting',
      terrain: 'Terrain and imagery © Mapterhorn',
      contours: 'Contour lines from Mapterhorn terrain',
      renderer: 'Map rendering · BSD 2-Clause and MIT',
      forecasts: 'Forecasts · CC BY 4.0',
      timeZones: 'Time zones from OpenStreetMap · ODbL',
      appFont: 'App text · SIL Open Font License 1.1',
      mapFont: 'Map labels · SIL Open Font License 1.1',
      ionicons: 'Icons by Ionic · MIT',
      materialIcons: 'Icons by Pictogrammers · Apache 2.0',
    },
  },
};
