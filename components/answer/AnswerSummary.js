import { StyleSheet, View } from 'react-native';

import { useAnswerWording } from '../../hooks/useAnswerWording';
import { useAssessment } from '../../hooks/useAssessment';
import { AppText, Icon, TONE_ICONS } from '../design-system';

/** The answer for a row, with nothing to tap. The text stays, as a headline alone would lose its conditions. */
export function AnswerSummary({ clues }) {
  const assessment = useAssessment(clues);
  const wording = useAnswerWording(assessment);
  return assessment && <AnswerWords tone={assessment.answer.tone} {...wording} />;
}

export function AnswerWords({ tone, headline, text }) {
  return (
    <View style={styles.summary}>
      <View style={styles.headline}>
        <Icon name={TONE_ICONS[tone]} size={18} tone={tone} />
        <AppText variant="label" tone={tone} style={styles.words}>
          {headline}
        </AppText>
      </View>
      <AppText variant="caption" tone="muted">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  headline: { flexDirection: 'row', gap: 6 },
  words: { flex: 1 },
});
