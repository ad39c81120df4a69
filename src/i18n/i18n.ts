// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { memoize } from '@/utils/memoize';

import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React escapes what it renders, and the HTML documents escape each translated string whole.
  interpolation: { escapeValue: false },
});

const getNumberFormat = memoize(
  (maximumFractionDigits?: number) =>
    new Intl.NumberFormat(i18n.language, { maximumFractionDigits }),
);

// i18next's own formatter keeps an Intl.NumberFormat, a native object on Hermes, for every value.
i18n.services.formatter?.add('number', (value, _language, options) =>
  getNumberFormat(options.maximumFractionDigits).format(value),
);
