// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { fromLocalDay } from '../utils/calendar';
import en from './en';
import es from './es';

export const LANGUAGE_NAMES = { es: 'Español', en: 'English' };

// A phone set to Catalan, Galician or Basque is better served by Spanish than by English.
const NEAREST_LANGUAGE = { es: 'es', ca: 'es', gl: 'es', eu: 'es', en: 'en' };
const DATE_LOCALES = { es: 'es-ES', en: 'en-GB' };
const DAY = { day: 'numeric', month: 'long', year: 'numeric' };
const MOMENT = { ...DAY, month: 'short', hour: '2-digit', minute: '2-digit' };

export const languageForDevice = (locales) =>
  locales.map(({ languageCode }) => NEAREST_LANGUAGE[languageCode]).find(Boolean) ?? 'en';

export const translator = createInstance();

translator.init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React shows text as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
});

for (const [name, options] of Object.entries({ day: DAY, moment: MOMENT })) {
  translator.services.formatter.addCached(name, (language) => {
    const calendar = new Intl.DateTimeFormat(DATE_LOCALES[language], options);
    return (iso) => calendar.format(iso.includes('T') ? new Date(iso) : fromLocalDay(iso));
  });
}

// A browser's screen reader takes its voice from the page's language.
translator.on('languageChanged', (language) =>
  globalThis.document?.documentElement.setAttribute('lang', language),
);
