import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { repliesTo } from '../../domain/answer/questions';
import { spacing } from '../../theme';
import { AppText, Chip, Wrap } from '../design-system';
import { DoubleTapGuard } from '../DoubleTapGuard';

export function SettlingQuestion({ answer, onReply, onAsk }) {
  const { t } = useTranslation();
  const question = t(`answer.questions.${answer.question}`, answer.values);
  const [replyCount, setReplyCount] = useState(0);

  function reply({ changes, asks }) {
    if (asks) return onAsk(asks);
    setReplyCount(replyCount + 1);
    onReply(changes);
  }

  return (
    <Wrap role="group" aria-label={question} style={styles.row}>
      <AppText variant="label" style={styles.question}>
        {question}
      </AppText>
      <Wrap style={styles.replies}>
        {repliesTo(answer).map((each) => (
          <Chip key={each.name} label={t(`answer.replies.${each.name}`)} onPress={() => reply(each)} />
        ))}
      </Wrap>
      {/* The next question's buttons take the same place. */}
      {replyCount > 0 && <DoubleTapGuard key={replyCount} />}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.xs },
  question: { flexBasis: 130, flexGrow: 1 },
  replies: { maxWidth: '100%' },
});
