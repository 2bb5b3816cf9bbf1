import { useTranslation } from 'react-i18next';

import { sourceName } from '../domain/sources';
import { useContent } from './useContent';

/** Gives the readable name of a source's reference. */
export function useSourceName() {
  const { i18n } = useTranslation();
  const content = useContent();
  return (reference) => sourceName(reference, content?.sources ?? [], i18n.language);
}
