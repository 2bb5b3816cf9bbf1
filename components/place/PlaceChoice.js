import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { municipalityDisplayName } from '../../domain/municipalityNames';
import { useLocator } from '../../hooks/useLocator';
import { useChosenPlace } from '../../hooks/useMunicipalities';
import { spacing } from '../../theme';
import {
  Announcement,
  AppText,
  Icon,
  IconButton,
  Notice,
  Row,
  RowGroup,
  StatusTag,
  TextButton,
  Touchable,
} from '../design-system';
import { MunicipalityPicker, MunicipalityRow } from './MunicipalityPicker';

const STATUS_TONES = { verified: 'info', unverified: 'muted' };

export function PlaceChoice({ onShowRules }) {
  const { t } = useTranslation();
  const { status, municipality } = useChosenPlace();
  const { result, isLocating, locate, chooseByHand } = useLocator();
  const [isPicking, setIsPicking] = useState(false);
  const openPicker = () => setIsPicking(true);
  const locateButton = {
    label: t(isLocating ? 'place.locating' : 'place.useLocation'),
    icon: 'navigate-outline',
    disabled: isLocating,
    onPress: locate,
  };

  function pick(ineCode) {
    chooseByHand(ineCode);
    setIsPicking(false);
  }

  return (
    <>
      <RowGroup>
        {municipality ? (
          <ChosenTown
            municipality={municipality}
            status={status}
            onChange={openPicker}
            onShowRules={onShowRules}
          >
            <IconButton tone="primary" {...locateButton} />
          </ChosenTown>
        ) : (
          <Row
            leading={<Icon name="location-outline" tone="accent" />}
            title={t('place.choose')}
            onPress={openPicker}
          />
        )}
        {!municipality && <TextButton style={styles.locate} {...locateButton} />}
      </RowGroup>
      {result && result.outcome !== 'found' && (
        <Notice
          tone={result.outcome === 'choose' ? 'info' : 'warning'}
          text={t(`place.outcomes.${result.outcome}`)}
        >
          <Announcement message={`${t('place.useLocation')}: ${t(`place.outcomes.${result.outcome}`)}`} />
          <TextButton label={t('place.chooseByHand')} onPress={openPicker} />
        </Notice>
      )}
      {result?.outcome === 'choose' &&
        result.municipalities.map((candidate) => (
          <MunicipalityRow key={candidate.ineCode} municipality={candidate} onPick={pick} />
        ))}
      {isPicking && <MunicipalityPicker onPick={pick} onClose={() => setIsPicking(false)} />}
    </>
  );
}

function ChosenTown({ municipality, status, onChange, onShowRules, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.town}>
      <View style={styles.nameAndStatus}>
        <Touchable onPress={onChange} style={styles.name}>
          <Icon name="location-outline" tone="accent" />
          <View style={styles.words}>
            <AppText variant="strong">{municipalityDisplayName(municipality.name)}</AppText>
            <AppText variant="caption" tone="muted">
              {t('place.province', { name: municipalityDisplayName(municipality.province) })}
            </AppText>
          </View>
        </Touchable>
        <Touchable aria-label={t(`place.statuses.${status}`)} onPress={onShowRules} style={styles.status}>
          <StatusTag tone={STATUS_TONES[status]} icon="arrow-down" label={t(`place.statuses.${status}`)} />
        </Touchable>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  locate: { gap: 14, paddingHorizontal: spacing.lg },
  town: { alignItems: 'center', flexDirection: 'row', padding: spacing.xs, paddingLeft: spacing.lg },
  nameAndStatus: { columnGap: spacing.sm, flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  name: { alignItems: 'center', flexDirection: 'row', flexGrow: 1, gap: spacing.md, maxWidth: '100%' },
  status: { justifyContent: 'center', maxWidth: '100%' },
  words: { flexShrink: 1 },
});
