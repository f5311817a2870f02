import { COUNTRY_CODES, LANGUAGES, type Reader } from '@ama/contract';
import { createInstance } from 'i18next';
import en from '../locales/en.json';
import es from '../locales/es.json';
import pt from '../locales/pt.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const locale = new Intl.Locale(navigator.language).maximize();

/** The console follows the browser's language and way of writing numbers. */
export const reader: Reader = {
  language: LANGUAGES.find((language) => language === locale.language) ?? 'en',
  country: COUNTRY_CODES.find((country) => country === locale.region) ?? 'US',
};

const strings: Record<Reader['language'], typeof en> = { en, es, pt };

const i18n = createInstance();
void i18n.init({
  lng: reader.language,
  resources: { [reader.language]: { translation: strings[reader.language] } },
  interpolation: { escapeValue: false },
});

export const { t } = i18n;
