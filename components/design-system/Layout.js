import { FlashList } from '@shopify/flash-list';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useGutter } from '../../hooks/useScreenWidth';
import { spacing } from '../../theme';
import { useReadingOrder } from './readingOrder';

const byId = (row) => row.id;

export const ListGap = () => <View style={styles.listGap} />;

const toPageTop = (page) => page.scrollTo({ y: 0, animated: false });
const toListTop = (list) => list.scrollToOffset({ offset: 0, animated: false });

function useScrollToTop(restartKey, scrollToTop) {
  const scroller = useRef(null);
  const shownKey = useRef(restartKey);
  useEffect(() => {
    if (shownKey.current !== restartKey) scrollToTop(scroller.current);
    shownKey.current = restartKey;
  }, [restartKey, scrollToTop]);
  return scroller;
}

/** Items side by side, which move to a new line when text is large or the screen narrow. */
export const Wrap = ({ style, ...viewProps }) => <View style={[styles.wrap, style]} {...viewProps} />;

export const Stack = ({ style, ...viewProps }) => <View style={[styles.stack, style]} {...viewProps} />;

/**
 * A page that scrolls, and keeps the focused field and its error above the keyboard. It returns to its top when
 * `restartKey` changes.
 */
export function ScrollPage({ ref, restartKey, ...scrollProps }) {
  const page = useScrollToTop(restartKey, toPageTop);
  useImperativeHandle(ref, () => page.current);
  return (
    <KeyboardAwareScrollView
      ref={page}
      bottomOffset={48}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.page, styles.stack, useGutter()]}
      tabIndex={0}
      {...scrollProps}
    />
  );
}

/**
 * A page of rows, of which only those in or near the view are mounted. Rows are keyed by `id`. It returns to its top,
 * where the best match is, when `restartKey` changes.
 */
export function ListPage({ restartKey, ...listProps }) {
  const list = useScrollToTop(restartKey, toListTop);
  return (
    <FlashList
      ref={list}
      keyExtractor={byId}
      drawDistance={120}
      overrideProps={{ initialDrawBatchSize: 6 }}
      // New results are read from the top, so a row that stays must not hold the list where it was.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={ListGap}
      ListHeaderComponentStyle={styles.listHeader}
      contentContainerStyle={[styles.page, useGutter()]}
      {...useReadingOrder(list)}
      {...listProps}
    />
  );
}

/** What stays above a list while it scrolls. */
export const PinnedBar = (viewProps) => <View style={[styles.bar, useGutter()]} {...viewProps} />;

const styles = StyleSheet.create({
  wrap: { alignItems: 'center', columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
  stack: { gap: 14 },
  page: { flexGrow: 1, paddingBottom: spacing.xxl, paddingTop: 14 },
  listGap: { height: 10, width: spacing.sm },
  listHeader: { paddingBottom: 10 },
  bar: { gap: 10, paddingBottom: spacing.xs, paddingTop: 14 },
});
