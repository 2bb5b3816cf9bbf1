import { ScrollPage } from '../components/design-system';
import { Disclaimer } from '../components/Disclaimer';
import { FineFacts } from '../components/law/FineFacts';
import { LawText, LegalBasis } from '../components/law/LawDetail';
import { LawTags } from '../components/law/LawTags';
import { RelatedRules } from '../components/law/RelatedRules';
import { RemovedByUpdate } from '../components/updates/RemovedByUpdate';
import { findById } from '../domain/catalog';
import { futureStartOf } from '../domain/law/entries';
import { useContent } from '../hooks/useContent';
import { useLegalDay } from '../hooks/useLegalDay';

export default function InfractionScreen({ route }) {
  const day = useLegalDay();
  const infraction = findById(useContent().infractions, route.params.id);
  if (!infraction) return <RemovedByUpdate />;
  return (
    <ScrollPage>
      <LawText row={infraction} field="description">
        <LawTags severity={infraction.severity} startsOn={futureStartOf(infraction, day)} />
        <FineFacts infraction={infraction} />
      </LawText>
      <LegalBasis row={infraction} />
      <Disclaimer />
      <RelatedRules ids={infraction.relatedRuleIds} />
    </ScrollPage>
  );
}
