import { useTranslation } from 'react-i18next';

import { StatusTag, Wrap } from '../design-system';

const KIND_TAGS = {
  requirement: { tone: 'info', icon: 'construct' },
  permitted: { tone: 'success' },
  prohibited: { tone: 'error', icon: 'ban' },
  restriction: { tone: 'warning' },
  infraction: { tone: 'muted', icon: 'cash-outline' },
  guide: { tone: 'info' },
};
const SEVERITY_TONES = { minor: 'info', serious: 'warning', very_serious: 'error' };

/** Each tag shows only when given. A kind that this version does not know gets none. */
export function LawTags({ kind, severity, startsOn, untested, children }) {
  const { t } = useTranslation();
  const kindTag = KIND_TAGS[kind];
  if (!kindTag && !severity && !startsOn && !untested && !children) return null;
  return (
    <Wrap>
      {kindTag && <StatusTag {...kindTag} label={t(`law.kinds.${kind}`)} />}
      {severity && <StatusTag tone={SEVERITY_TONES[severity]} label={t(`law.severities.${severity}`)} />}
      {startsOn && (
        <StatusTag tone="muted" icon="time-outline" label={t('law.startsOn', { date: startsOn })} />
      )}
      {untested && <StatusTag tone="muted" label={t('law.untested')} />}
      {children}
    </Wrap>
  );
}
