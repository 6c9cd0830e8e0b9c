const message = 'Hermes does not provide this API, although Node and Chromium do.';

/** Bans the APIs that pass in Jest and in the preview but throw on a phone. */
export const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['TextDecoder', 'Buffer', 'window', 'document', 'localStorage'].map(name => ({
      name,
      message,
    })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { object: 'Object', property: 'groupBy', message },
    { object: 'Uint8Array', property: 'fromBase64', message },
    ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale', 'Segmenter'].map(property => ({
      object: 'Intl',
      property,
      message,
    })),
  ],
};
