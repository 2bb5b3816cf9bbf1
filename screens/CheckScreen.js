import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceChoice } from '../components/check/PlaceChoice';
import { reportSections } from '../components/check/reportSections';
import { MunicipalSection } from '../components/check/MunicipalSection';
import { VehicleChoice } from '../components/check/VehicleChoice';
import { EmptyState, ListPage, Notice, Stack } from '../components/design-system';
import { NoCatalog } from '../components/updates/NoCatalog';
import { certifiedListDate } from '../domain/catalog';
import { useContent } from '../hooks/useContent';
import { useCurrentCheck } from '../hooks/useCurrentCheck';
import { useCheckStore } from '../stores/checkStore';

export default function CheckScreen() {
  const content = useContent();
  return content ? <Check content={content} /> : <NoCatalog />;
}

const renderSection = ({ item }) => item;

function Check({ content }) {
  const { t } = useTranslation();
  const { choice, place } = useCheckStore();
  const { check, recordFailed } = useCurrentCheck(content);
  const listDate = certifiedListDate(content.vehicles);
  const sections = useMemo(() => (check ? reportSections(t, check, listDate) : []), [t, check, listDate]);

  const choices = (
    <Stack>
      <VehicleChoice vehicles={content.vehicles} check={check} />
      <PlaceChoice />
      {recordFailed && <Notice tone="error" text={t('check.recordFailed')} />}
    </Stack>
  );
  const beforeVehicle = (
    <Stack>
      <EmptyState icon="shield-checkmark-outline" title={t('check.emptyTitle')} hint={t('check.emptyHint')} />
      {place && <MunicipalSection />}
    </Stack>
  );

  return (
    <ListPage
      data={sections}
      restartKey={choice}
      renderItem={renderSection}
      // The verdict is drawn first; the other sections follow one at a time, and stay mounted.
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      windowSize={101}
      ListHeaderComponent={choices}
      ListEmptyComponent={beforeVehicle}
    />
  );
}
