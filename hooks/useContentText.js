import { useTranslation } from 'react-i18next';

import { translatedText } from '../domain/translations';

/** `t` for the app's own strings, and `textOf(row, field)` for the editor's. */
export function useContentText() {
  const { t, i18n } = useTranslation();
  return { t, language: i18n.language, textOf: (row, field) => translatedText(row, field, i18n.language) };
}
