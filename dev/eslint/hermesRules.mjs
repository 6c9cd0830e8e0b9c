const message = 'Hermes does not provide this API, although Node or Chromium does.';

const MISSING_GLOBALS = [
  'Buffer',
  'DOMParser',
  'TextDecoder',
  'document',
  'localStorage',
  'structuredClone',
  'window',
];
/** Only typed arrays lack toReversed and with, but the rule cannot see the receiver's type. */
const MISSING_METHODS = ['toBase64', 'toReversed', 'toSorted', 'with'];
const MISSING_STATIC_MEMBERS = {
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Uint8Array: ['fromBase64'],
};

/** Bans the APIs that pass in Jest or in the preview but fail on a phone. */
export const hermesRules = {
  'no-restricted-globals': ['error', ...MISSING_GLOBALS.map(name => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map(property => ({ property, message })),
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map(property => ({ object, property, message })),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'Property[key.name="style"][value.value="unit"]',
      message: 'Hermes on iOS converts the value when style is "unit". Append the unit as text.',
    },
  ],
};
