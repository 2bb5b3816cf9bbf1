import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { repliesTo } from '../../domain/answer/questions';
import { AppText, Chip, Wrap } from '../design-system';

export function SettlingQuestion({ answer, onGive, onAsk }) {
  const { t } = useTranslation();
  const question = t(`answer.questions.${answer.question}`, answer.values);
  return (
    <Wrap role="group" aria-label={question}>
      <AppText variant="label" style={styles.question}>
        {question}
      </AppText>
      <Wrap>
        {repliesTo(answer).map(({ name, gives, asks }) => (
          <Chip
            key={name}
            label={t(`answer.replies.${name}`)}
            onPress={() => (gives ? onGive(gives) : onAsk(asks))}
          />
        ))}
      </Wrap>
    </Wrap>
  );
}

const styles = StyleSheet.create({
  question: { flexBasis: 130, flexGrow: 1 },
});
