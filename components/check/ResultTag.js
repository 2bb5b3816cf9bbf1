import { useTranslation } from 'react-i18next';

import { StatusTag } from '../design-system';

const RESULT_TONES = { pass: 'success', fail: 'error', unknown: 'muted' };

/** A pass is not green while the unit may not be the model that passed. */
export function verdictLook(state, warning) {
  if (state === 'pass' && warning) return { key: 'passIfSameModel', tone: 'warning' };
  return { key: state, tone: RESULT_TONES[state] };
}

export function ResultTag({ result, warning }) {
  const { t } = useTranslation();
  const { key, tone } = verdictLook(result, warning);
  return <StatusTag tone={tone} label={t(`check.results.${key}`)} />;
}
