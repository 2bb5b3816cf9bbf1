import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { municipalityDisplayName } from '../../domain/municipalityNames';
import { useLocator } from '../../hooks/useLocator';
import { useMunicipality } from '../../hooks/useMunicipalities';
import { usePlaceStore } from '../../stores/placeStore';
import { spacing } from '../../theme';
import { FeaturedIcon, Notice, Row, RowGroup, TextButton } from '../design-system';
import { MunicipalityPicker, MunicipalityRow } from './MunicipalityPicker';

export function PlaceChoice() {
  const { t } = useTranslation();
  const ineCode = usePlaceStore((current) => current.place?.ineCode);
  const municipality = useMunicipality(ineCode).data;
  const { answer, isLocating, locate, chooseByHand } = useLocator();
  const [isPicking, setIsPicking] = useState(false);

  function pick(code) {
    chooseByHand(code);
    setIsPicking(false);
  }

  return (
    <>
      <RowGroup>
        <Row
          leading={<FeaturedIcon name="location-outline" tone="accent" />}
          title={municipality ? municipalityDisplayName(municipality.name) : t('place.choose')}
          subtitle={
            municipality
              ? t('place.province', { name: municipalityDisplayName(municipality.province) })
              : null
          }
          onPress={() => setIsPicking(true)}
        />
        <TextButton
          label={t(isLocating ? 'place.locating' : 'place.useLocation')}
          icon="navigate-outline"
          disabled={isLocating}
          onPress={locate}
          style={styles.locate}
        />
      </RowGroup>
      {answer && answer.outcome !== 'found' && (
        <Notice
          tone={answer.outcome === 'choose' ? 'info' : 'warning'}
          text={t(`place.outcomes.${answer.outcome}`)}
        >
          <TextButton label={t('place.chooseByHand')} onPress={() => setIsPicking(true)} />
        </Notice>
      )}
      {answer?.outcome === 'choose' &&
        answer.municipalities.map((candidate) => (
          <MunicipalityRow key={candidate.ineCode} municipality={candidate} onPick={pick} />
        ))}
      {isPicking && <MunicipalityPicker onPick={pick} onClose={() => setIsPicking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  locate: { paddingHorizontal: spacing.lg },
});
