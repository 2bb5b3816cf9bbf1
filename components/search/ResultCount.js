import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Announcement, AppText, Wrap } from '../design-system';

const TYPING_PAUSE_MS = 700;

/** Waits for a pause, or a screen reader would queue a count for every letter. */
function AnnouncementAfterPause({ message }) {
  const [settled, setSettled] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(message), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [message]);
  return settled && <Announcement message={settled} />;
}

/** How many vehicles were found, or that those shown are only similar. */
export function ResultCount({ found: { matches, listed, similar }, isAnnounced, action }) {
  const { t } = useTranslation();
  const count = matches.length + listed.length;
  const isOnlySimilar = count === 0 && similar.length > 0;
  const counted = t(matches.length > 0 ? 'search.matches' : 'search.results', { count });
  const summary = isOnlySimilar ? t('search.noExactMatch') : counted;
  return (
    <View>
      <Wrap>
        <AppText
          variant={isOnlySimilar ? 'strong' : 'secondary'}
          tone={isOnlySimilar ? 'text' : 'muted'}
          style={styles.summary}
        >
          {summary}
        </AppText>
        {action && <View style={styles.action}>{action}</View>}
      </Wrap>
      {isOnlySimilar && (
        <AppText variant="secondary" tone="muted">
          {t('search.noExactMatchHint')}
        </AppText>
      )}
      {isAnnounced && <AnnouncementAfterPause message={t('search.announced', { summary })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The action's tap area is taller than its label.
  action: { marginVertical: -10 },
  summary: { flex: 1 },
});
