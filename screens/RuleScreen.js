import { useTranslation } from 'react-i18next';

import { LawDetail } from '../components/law/LawDetail';
import { InfractionRow, RuleTags } from '../components/law/LawRows';
import { RemovedByUpdate } from '../components/updates/RemovedByUpdate';
import { findById } from '../domain/catalog';
import { useContent } from '../hooks/useContent';
import { useLegalDay } from '../hooks/useLegalDay';

export default function RuleScreen({ route }) {
  const { t } = useTranslation();
  const { rules, infractions } = useContent();
  const day = useLegalDay();
  const rule = findById(rules, route.params.id);
  if (!rule) return <RemovedByUpdate />;

  const relatedRows = infractions
    .filter((infraction) => infraction.relatedRuleIds.includes(rule.id))
    .map((infraction) => <InfractionRow key={infraction.id} infraction={infraction} />);
  return (
    <LawDetail
      row={rule}
      textField="body"
      relatedTitle={t('check.sections.infractions')}
      relatedRows={relatedRows}
    >
      <RuleTags rule={rule} day={day} />
    </LawDetail>
  );
}
