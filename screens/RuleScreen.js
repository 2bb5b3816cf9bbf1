import { useTranslation } from 'react-i18next';

import { Notice, ScrollPage } from '../components/design-system';
import { Disclaimer } from '../components/Disclaimer';
import { LawText, LegalBasis, RelatedRows } from '../components/law/LawDetail';
import { GuideRow, InfractionRow } from '../components/law/LawRows';
import { LawTags } from '../components/law/LawTags';
import { RemovedByUpdate } from '../components/updates/RemovedByUpdate';
import { findById } from '../domain/catalog';
import { futureStartOf } from '../domain/law/entries';
import { useContent } from '../hooks/useContent';
import { useLegalDay } from '../hooks/useLegalDay';

export default function RuleScreen({ route }) {
  const { t } = useTranslation();
  const { rules, infractions, guides } = useContent();
  const day = useLegalDay();
  const rule = findById(rules, route.params.id);
  if (!rule) return <RemovedByUpdate />;

  const isRelated = ({ relatedRuleIds }) => relatedRuleIds.includes(rule.id);
  return (
    <ScrollPage>
      <LawText row={rule} field="body">
        <LawTags kind={rule.kind} startsOn={futureStartOf(rule, day)} />
        {rule.unsupported && <Notice tone="warning" title={t('law.untested')} text={t('law.untestedHint')} />}
      </LawText>
      <LegalBasis row={rule} />
      <Disclaimer />
      <RelatedRows
        title={t('law.relatedInfractions')}
        rows={infractions.filter(isRelated).map((infraction) => (
          <InfractionRow
            key={infraction.id}
            infraction={infraction}
            startsOn={futureStartOf(infraction, day)}
          />
        ))}
      />
      <RelatedRows
        title={t('law.kinds.guide')}
        rows={guides.filter(isRelated).map((guide) => (
          <GuideRow key={guide.id} guide={guide} />
        ))}
      />
    </ScrollPage>
  );
}
