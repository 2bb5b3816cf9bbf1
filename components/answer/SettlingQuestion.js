import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { repliesTo } from '../../domain/answer/questions';
import { spacing } from '../../theme';
import { AppText, Chip, Wrap } from '../design-system';

const DOUBLE_TAP_MS = 400;

export function SettlingQuestion({ answer, onGive, onAsk }) {
  const { t } = useTranslation();
  const question = t(`answer.questions.${answer.question}`, answer.values);
  const isSettling = useRef(false);

  // The next question's buttons take the same place, and a double tap must not answer it too.
  function reply({ gives, asks }) {
    if (isSettling.current) return;
    if (!gives) return onAsk(asks);
    isSettling.current = true;
    setTimeout(() => (isSettling.current = false), DOUBLE_TAP_MS);
    onGive(gives);
  }

  return (
    <Wrap role="group" aria-label={question} style={styles.row}>
      <AppText variant="label" style={styles.question}>
        {question}
      </AppText>
      <Wrap>
        {repliesTo(answer).map((each) => (
          <Chip key={each.name} label={t(`answer.replies.${each.name}`)} onPress={() => reply(each)} />
        ))}
      </Wrap>
    </Wrap>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.xs },
  question: { flexBasis: 130, flexGrow: 1 },
});
