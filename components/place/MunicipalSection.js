import { municipalityDisplayName } from '../../domain/municipalityNames';
import { useContentText } from '../../hooks/useContentText';
import { useMunicipality } from '../../hooks/useMunicipalities';
import { usePlaceStore } from '../../stores/placeStore';
import { AppText, Notice, Panel, PendingQuery, StatusTag } from '../design-system';
import { MarkdownText } from '../MarkdownText';
import { verifiedText } from '../vehicle/vehicleWording';
import { SourceRow } from '../WebLink';
import { CheckSection } from '../check/CheckSection';

function LocalRules({ municipality }) {
  const { t, textOf } = useContentText();
  return (
    <Panel>
      <AppText variant="section">{municipalityDisplayName(municipality.name)}</AppText>
      <StatusTag tone="info" label={verifiedText(t, municipality.verifiedAt)} />
      <MarkdownText text={textOf(municipality, 'localRules')} />
    </Panel>
  );
}

function WithoutLocalRules({ place, query }) {
  const { t } = useContentText();
  if (!place) return <Notice icon="location-outline" text={t('place.chooseForRules')} />;
  if (place.ineCode && query.data === undefined) return <PendingQuery query={query} />;
  return <Notice tone="warning" title={t('place.unverifiedTitle')} text={t('place.unverified')} />;
}

export function MunicipalSection() {
  const { t } = useContentText();
  const place = usePlaceStore((current) => current.place);
  const query = useMunicipality(place?.ineCode);
  const verified = query.data?.verified && query.data.localRules ? query.data : null;
  const sources = verified?.sourceRef
    ? [<SourceRow key="source" title={t('vehicle.source')} source={verified.sourceRef} />]
    : [];
  return (
    <CheckSection name="municipal" rows={sources}>
      {verified ? <LocalRules municipality={verified} /> : <WithoutLocalRules place={place} query={query} />}
    </CheckSection>
  );
}
