export const route = {
  menu: 'Route menu',
  mapStyle: 'Map style',
  noElevation: 'This route has no elevation data',
  waypointsOnly: 'This route has no line, only waypoints.',
  loadErrorTitle: 'Route could not be opened',
  loadErrorMessage: 'The phone’s storage did not respond. The route is still saved.',
  notFoundTitle: 'Route not found',
  notFoundMessage: 'It is no longer in your Library.',
  stats: {
    distance: 'Distance',
    gain: 'Gain',
    loss: 'Loss',
    duration: 'Duration',
    highest: 'Highest',
    lowest: 'Lowest',
    waypoints: 'Waypoints',
  },
  overlays: {
    elevation: 'Elevation',
    slope: 'Slope',
    weather: 'Weather',
    needsElevation: 'This overlay needs elevation data, and the route has none',
  },
  showLevel: {
    summary: 'Show the map',
    profile: 'Show the elevation profile',
    full: 'Show all details',
  },
  selection: {
    announcement: '{{title}} is shown on the map',
    showList: 'Back to the list',
    clear: 'Clear selection',
  },
  profile: {
    label: 'Elevation profile',
    hint: 'Drag along the profile',
  },
};
