import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findById } from '../../domain/catalog';
import { useContent } from '../../hooks/useContent';
import { AnswerSummary } from '../answer/AnswerSummary';
import { AppText, TextButton } from '../design-system';
import { VehicleRow } from '../vehicle/VehicleRow';
import { HighlightedText } from './HighlightedText';

const POSSIBLE_MATCHES_SHOWN = 3;

function MatchRow({ match, text, withAnswer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { vehicles } = useContent();
  const { vehicleId, score, reason, label, highlights } = match;
  return (
    <VehicleRow
      vehicle={findById(vehicles, vehicleId)}
      label={label}
      onPick={() => navigation.navigate('VehicleSheet', { id: vehicleId, label })}
    >
      {withAnswer && <AnswerSummary clues={{ vehicleId, label }} />}
      <AppText variant="caption" tone="muted">
        <AppText variant="tag">{t('review.score', { score })}</AppText> · {t(`review.reasons.${reason}`)}
      </AppText>
      <HighlightedText text={text} highlights={highlights} />
    </VehicleRow>
  );
}

/** The ranked matches. The weaker ones are folded away, and under a certain match all the others are. */
export function ReadingMatches({ reading: { text, confident, matches, notices } }) {
  const { t } = useTranslation();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const leading = matches.slice(0, confident ? 1 : POSSIBLE_MATCHES_SHOWN);
  const folded = matches.slice(leading.length);
  const clearBest =
    notices.length === 0 && matches[0].score > (matches[1]?.score ?? 0) && matches[0].reason !== 'brandOnly'
      ? matches[0]
      : null;
  const renderMatch = (match) => (
    <View key={match.vehicleId} testID={`match-${match.vehicleId}`}>
      <MatchRow match={match} text={text} withAnswer={match === clearBest} />
    </View>
  );
  return (
    <>
      {leading.map(renderMatch)}
      {folded.length > 0 && (
        <TextButton
          label={t('review.weakerMatches', { count: folded.length })}
          icon={isUnfolded ? 'chevron-up' : 'chevron-down'}
          aria-expanded={isUnfolded}
          testID="more-matches"
          onPress={() => setIsUnfolded(!isUnfolded)}
        />
      )}
      {isUnfolded && folded.map(renderMatch)}
    </>
  );
}
