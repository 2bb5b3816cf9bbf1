import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { isUpcoming } from '../../domain/check/legalDay';
import { useContentText } from '../../hooks/useContentText';
import { Row, StatusTag, Wrap } from '../design-system';

const KIND_TAGS = {
  requirement: { tone: 'info', icon: 'construct' },
  permitted: { tone: 'success' },
  prohibited: { tone: 'error', icon: 'ban' },
  restriction: { tone: 'warning' },
};
const SEVERITY_TONES = { minor: 'info', serious: 'warning', very_serious: 'error' };

export function RuleTags({ rule, day, showKind = true }) {
  const { t } = useContentText();
  if (!showKind && !isUpcoming(rule, day)) return null;
  return (
    <Wrap>
      {showKind && <StatusTag {...KIND_TAGS[rule.kind]} label={t(`law.kinds.${rule.kind}`)} />}
      {isUpcoming(rule, day) && (
        <StatusTag tone="muted" icon="time-outline" label={t('law.startsOn', { date: rule.effectiveFrom })} />
      )}
    </Wrap>
  );
}

/** The law gives the insurance infractions no class, so they get no badge. */
export function SeverityTag({ severity }) {
  const { t } = useContentText();
  return severity && <StatusTag tone={SEVERITY_TONES[severity]} label={t(`law.severities.${severity}`)} />;
}

export const RuleRow = memo(function RuleRow({ rule, day, standalone = false }) {
  const { textOf } = useContentText();
  const navigation = useNavigation();
  return (
    <Row
      standalone={standalone}
      title={textOf(rule, 'title')}
      subtitle={standalone ? textOf(rule, 'legalRef') : null}
      onPress={() => navigation.push('Rule', { id: rule.id })}
    >
      <RuleTags rule={rule} day={day} showKind={standalone && rule.kind !== 'requirement'} />
    </Row>
  );
});

export const InfractionRow = memo(function InfractionRow({ infraction, followsFailure, standalone }) {
  const { t, textOf } = useContentText();
  const navigation = useNavigation();
  return (
    <Row
      standalone={standalone}
      title={textOf(infraction, 'title')}
      subtitle={textOf(infraction, 'fineRangeText')}
      onPress={() => navigation.push('Infraction', { id: infraction.id })}
    >
      <Wrap>
        <SeverityTag severity={infraction.severity} />
        {followsFailure && <StatusTag tone="muted" icon="link" label={t('check.followsFailure')} />}
      </Wrap>
    </Row>
  );
});
