import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findById } from '../../domain/catalog';
import { useContent } from '../../hooks/useContent';
import { AppText, TextButton, Wrap } from '../design-system';
import { VehicleRow } from '../vehicle/VehicleRow';
import { HighlightedText } from './HighlightedText';

const CLOSE_SCORE = 10;
const CLOSE_MATCHES_SHOWN = 3;

function MatchRow({ match, text }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { vehicles } = useContent();
  const { vehicleId, score, reason, label, highlights } = match;
  const vehicle = findById(vehicles, vehicleId);
  return (
    <VehicleRow
      vehicle={vehicle}
      label={label}
      onPick={() => navigation.navigate('VehicleSheet', { id: vehicleId, label })}
    >
      <AppText variant="caption" tone="muted">
        <AppText variant="tag">{t('review.score', { score })}</AppText> · {t(`review.reasons.${reason}`)}
      </AppText>
      <HighlightedText text={text} highlights={highlights} />
    </VehicleRow>
  );
}

/** The ranked matches, with the weaker ones folded away behind a link. `children` are further links. */
export function ReadingMatches({ reading: { text, confident, matches }, children }) {
  const { t } = useTranslation();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const leading = matches
    .filter(({ score }) => score >= matches[0].score - CLOSE_SCORE)
    .slice(0, confident ? 1 : CLOSE_MATCHES_SHOWN);
  const folded = matches.slice(leading.length);
  const renderMatch = (match) => (
    <View key={match.vehicleId} testID={`match-${match.vehicleId}`}>
      <MatchRow match={match} text={text} />
    </View>
  );
  return (
    <>
      {leading.map(renderMatch)}
      <Wrap style={styles.links}>
        {folded.length > 0 && (
          <TextButton
            label={t('review.weakerMatches', { count: folded.length })}
            icon={isUnfolded ? 'chevron-up' : 'chevron-down'}
            aria-expanded={isUnfolded}
            testID="more-matches"
            onPress={() => setIsUnfolded(!isUnfolded)}
          />
        )}
        {children}
      </Wrap>
      {isUnfolded && folded.map(renderMatch)}
    </>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'space-between', rowGap: 0 },
});
