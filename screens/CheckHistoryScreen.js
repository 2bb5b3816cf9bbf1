import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ConfirmDialog,
  EmptyState,
  ListPage,
  Notice,
  PendingQuery,
  PillButton,
  TextButton,
} from '../components/design-system';
import { CheckRecordRow } from '../components/saved/CheckRecordRow';
import { useCheckHistory, useClearCheckHistory } from '../hooks/useCheckHistory';
import { useOpenTab } from '../hooks/useOpenTab';

export default function CheckHistoryScreen() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { query, rows, loadMore } = useCheckHistory();
  if (!rows) return <PendingQuery query={query} />;
  return (
    <ListPage
      data={rows}
      renderItem={({ item }) => <CheckRecordRow record={item} />}
      onEndReached={loadMore}
      ListHeaderComponent={rows.length > 0 ? <ClearHistory /> : null}
      ListEmptyComponent={
        <EmptyState icon="time-outline" title={t('history.empty')} hint={t('history.emptyHint')}>
          <PillButton label={t('history.start')} onPress={() => openTab('Check')} />
        </EmptyState>
      }
    />
  );
}

function ClearHistory() {
  const { t } = useTranslation();
  const clearing = useClearCheckHistory();
  const [isAsking, setIsAsking] = useState(false);

  function clear() {
    setIsAsking(false);
    clearing.mutate();
  }

  return (
    <>
      <TextButton
        label={t('history.clear')}
        icon="trash-outline"
        onPress={() => setIsAsking(true)}
        style={styles.clear}
      />
      {clearing.isError && <Notice tone="error" text={t('history.clearFailed')} />}
      {isAsking && (
        <ConfirmDialog
          destructive
          title={t('history.confirmClear.title')}
          text={t('history.confirmClear.text')}
          confirmLabel={t('history.confirmClear.yes')}
          onConfirm={clear}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  clear: { alignSelf: 'flex-end' },
});
