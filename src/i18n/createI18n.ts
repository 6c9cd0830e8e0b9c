import { createInstance, type i18n } from 'i18next';
import { en } from './locales/en';
import { es } from './locales/es';
import { pt } from './locales/pt';

const resources = { en: { translation: en }, es: { translation: es }, pt: { translation: pt } };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

/** Returns an instance in the first supported language of languageTags, or in English. */
export function createI18n(languageTags: string[]): i18n {
  const language = languageTags.map(tag => tag.split('-')[0]).find(code => code in resources);
  const instance = createInstance();
  instance.init({
    resources,
    lng: language ?? 'en',
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  // Digits follow the phone's region, like every other figure, even when its language is unsupported.
  const numberFormat = new Intl.NumberFormat(languageTags[0]);
  instance.services.formatter?.add('number', value => numberFormat.format(value));
  return instance;
}
