import { Notice } from '../components/design-system';
import { LawDetail } from '../components/law/LawDetail';
import { RuleRow, SeverityTag } from '../components/law/LawRows';
import { RemovedByUpdate } from '../components/updates/RemovedByUpdate';
import { findById } from '../domain/catalog';
import { hasEnded } from '../domain/check/legalDay';
import { useContent } from '../hooks/useContent';
import { useContentText } from '../hooks/useContentText';
import { useLegalDay } from '../hooks/useLegalDay';

export default function InfractionScreen({ route }) {
  const { t, textOf } = useContentText();
  const { rules, infractions } = useContent();
  const day = useLegalDay();
  const infraction = findById(infractions, route.params.id);
  if (!infraction) return <RemovedByUpdate />;

  const relatedRows = rules
    .filter((rule) => infraction.relatedRuleIds.includes(rule.id) && !hasEnded(rule, day))
    .map((rule) => <RuleRow key={rule.id} rule={rule} day={day} />);
  return (
    <LawDetail
      row={infraction}
      textField="description"
      relatedTitle={t('law.relatedRules')}
      relatedRows={relatedRows}
    >
      <SeverityTag severity={infraction.severity} />
      <Notice
        tone="muted"
        icon="cash-outline"
        title={t('law.fine')}
        text={textOf(infraction, 'fineRangeText')}
      />
    </LawDetail>
  );
}
