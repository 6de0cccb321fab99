import { createInstance } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // The words go into native text, never into HTML, so escaping would only garble what users typed.
  interpolation: { escapeValue: false },
});

/** Pass values by name, never a whole record: i18next would read a point's `lng` as the language. */
export const t = i18n.getFixedT('en');
