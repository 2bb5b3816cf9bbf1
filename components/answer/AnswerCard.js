import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnswerWording } from '../../hooks/useAnswerWording';
import { spacing } from '../../theme';
import { Announcement, AppText, Icon, Panel, TextButton, TONE_ICONS, Wrap } from '../design-system';
import { DataAgeNotice } from '../updates/DataAgeNotice';
import { AnswerReasons } from './AnswerReasons';
import { SettlingQuestion } from './SettlingQuestion';

/**
 * The answer, the question that would settle it, and its reasons one tap away. `onReply(changes)` takes a reply, and
 * `onAsk(fields)` opens all the questions. Once the user `hasReplied`, it offers the way to take a reply back.
 */
export function AnswerCard({ assessment, hasReplied, onReply, onAsk }) {
  const { t } = useTranslation();
  const { headline, text } = useAnswerWording(assessment);
  const [showsReasons, setShowsReasons] = useState(false);
  const { answer } = assessment;
  return (
    <>
      <Panel tone={answer.tone} role="group" aria-label={t('answer.title')} style={styles.card}>
        <WhileInView message={`${headline}. ${text}`} />
        <View style={styles.headline}>
          <Icon name={TONE_ICONS[answer.tone]} size={32} tone={answer.tone} />
          <AppText variant="section" role="heading" aria-level={2} style={styles.words}>
            {headline}
          </AppText>
        </View>
        <AppText>{text}</AppText>
        {answer.question && <SettlingQuestion answer={answer} onReply={onReply} onAsk={onAsk} />}
        <Wrap style={styles.links}>
          <TextButton
            label={t('answer.reasons')}
            icon={showsReasons ? 'chevron-up' : 'chevron-down'}
            aria-expanded={showsReasons}
            onPress={() => setShowsReasons(!showsReasons)}
          />
          {hasReplied && (
            <TextButton label={t('answer.change')} icon="create-outline" onPress={() => onAsk({})} />
          )}
        </Wrap>
      </Panel>
      <DataAgeNotice />
      {showsReasons && <AnswerReasons assessment={assessment} />}
    </>
  );
}

/** A screen in another tab stays mounted, and must not speak when its answer changes. */
function WhileInView({ message }) {
  return useIsFocused() && <Announcement message={message} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.xs, paddingTop: 14 },
  headline: { alignItems: 'center', flexDirection: 'row', gap: 10 },
  words: { flex: 1 },
  links: { justifyContent: 'space-between', marginTop: -6, rowGap: 0 },
});
