import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useForgetQueries, useRecentQueries } from '../../hooks/useRecentQueries';
import { setSearchQuery } from '../../stores/searchStore';
import { ChipStrip, IconButton } from '../design-system';

export function RecentQueries() {
  const { t } = useTranslation();
  const queries = useRecentQueries();
  const forget = useForgetQueries();
  if (queries.length === 0) return null;
  return (
    <View role="group" aria-label={t('search.recent')} style={styles.strip}>
      <ChipStrip labels={queries} icon="time-outline" onPick={setSearchQuery} />
      <IconButton icon="trash-outline" label={t('search.forgetRecent')} onPress={() => forget()} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { alignItems: 'center', flexDirection: 'row' },
});
