import { municipalityDisplayName } from '../../domain/municipalityNames';
import { useContentText } from '../../hooks/useContentText';
import { useChosenPlace } from '../../hooks/useMunicipalities';
import { CheckSection } from '../check/CheckSection';
import { AppText, Notice, Panel, PendingQuery, RowGroup, StatusTag } from '../design-system';
import { MarkdownText } from '../MarkdownText';
import { verifiedText } from '../vehicle/vehicleWording';
import { SourceRow } from '../WebLink';

function LocalRules({ municipality }) {
  const { t, textOf } = useContentText();
  return (
    <>
      <Panel>
        <AppText variant="section">{municipalityDisplayName(municipality.name)}</AppText>
        <StatusTag tone="info" label={verifiedText(t, municipality.verifiedAt)} />
        <MarkdownText text={textOf(municipality, 'localRules')} />
      </Panel>
      {municipality.sourceRef && (
        <RowGroup>
          <SourceRow title={t('place.source')} source={municipality.sourceRef} />
        </RowGroup>
      )}
    </>
  );
}

function NoLocalRules({ councilUrl }) {
  const { t } = useContentText();
  return (
    <>
      <Notice tone="warning" title={t('place.unverifiedTitle')} text={t('place.unverified')} />
      {councilUrl && (
        <RowGroup>
          <SourceRow title={t('place.councilLink')} source={councilUrl}>
            <AppText variant="secondary">{t('place.councilLinkHint')}</AppText>
          </SourceRow>
        </RowGroup>
      )}
    </>
  );
}

export function MunicipalSection() {
  const { t } = useContentText();
  const { status, municipality, query } = useChosenPlace();
  return (
    <CheckSection name="municipal" rows={[]}>
      {status === 'none' && <Notice icon="location-outline" text={t('place.chooseForRules')} />}
      {status === 'pending' && <PendingQuery query={query} />}
      {status === 'verified' && <LocalRules municipality={municipality} />}
      {status === 'unverified' && <NoLocalRules councilUrl={municipality?.councilUrl} />}
    </CheckSection>
  );
}
