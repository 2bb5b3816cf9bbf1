import { useTranslation } from 'react-i18next';

import { MunicipalSection } from '../components/place/MunicipalSection';
import { NationalSections } from '../components/check/NationalSections';
import { PlaceChoice } from '../components/place/PlaceChoice';
import { VehicleChoice } from '../components/check/VehicleChoice';
import { Verdict } from '../components/check/Verdict';
import { EmptyState, Notice, ScrollPage } from '../components/design-system';
import { NoCatalog } from '../components/updates/NoCatalog';
import { certifiedListDate } from '../domain/catalog';
import { useContent } from '../hooks/useContent';
import { useCurrentCheck } from '../hooks/useCurrentCheck';
import { useCheckStore } from '../stores/checkStore';
import { usePlaceStore } from '../stores/placeStore';

export default function CheckScreen() {
  const { t } = useTranslation();
  const content = useContent();
  const { choice } = useCheckStore();
  const { place } = usePlaceStore();
  const { check, recordFailed } = useCurrentCheck(content);

  if (!content) return <NoCatalog />;
  return (
    <ScrollPage restartKey={choice}>
      <VehicleChoice vehicles={content.vehicles} check={check} />
      <PlaceChoice />
      {recordFailed && <Notice tone="error" text={t('check.recordFailed')} />}
      {check ? (
        <Verdict check={check} listDate={certifiedListDate(content.vehicles)} />
      ) : (
        <EmptyState
          icon="shield-checkmark-outline"
          title={t('check.emptyTitle')}
          hint={t('check.emptyHint')}
        />
      )}
      {check && <NationalSections check={check} />}
      {(check || place) && <MunicipalSection />}
    </ScrollPage>
  );
}
