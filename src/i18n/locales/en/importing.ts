export const importing = {
  errorHeadings: {
    unsupportedType: 'Unsupported file type',
    unreadable: 'File could not be read',
    noRouteData: 'No route data found',
    tooLarge: 'File is too large',
    notSaved: 'Route could not be saved',
  },
};
