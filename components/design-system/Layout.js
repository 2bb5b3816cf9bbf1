import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useGutter } from '../../hooks/useScreenWidth';
import { spacing } from '../../theme';

// Keyed by position, new results refill the rows that are mounted instead of building new ones.
const byPosition = (_row, position) => String(position);

// Not `gap`: a list whose window ends between two rows finds no last row, and goes on to mount them all.
export const ListGap = () => <View style={styles.listGap} />;

function useScrollToTop(restartKey) {
  const scroller = useRef(null);
  const shownKey = useRef(restartKey);
  useEffect(() => {
    if (shownKey.current !== restartKey)
      scroller.current.getScrollResponder()?.scrollTo({ y: 0, animated: false });
    shownKey.current = restartKey;
  }, [restartKey]);
  return scroller;
}

/** Items side by side, which move to a new line when text is large or the screen narrow. */
export const Wrap = ({ style, ...viewProps }) => <View style={[styles.wrap, style]} {...viewProps} />;

export const Stack = ({ style, ...viewProps }) => <View style={[styles.stack, style]} {...viewProps} />;

/**
 * A page that scrolls, and keeps the focused field and its error above the keyboard. It returns to its top when
 * `restartKey` changes.
 */
export function ScrollPage({ restartKey, ...scrollProps }) {
  const page = useScrollToTop(restartKey);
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
 * A page of rows, of which only about a screenful on either side of the view is mounted. It returns to its top,
 * where the best match is, when `restartKey` changes.
 */
export function ListPage({ restartKey, ...listProps }) {
  const list = useScrollToTop(restartKey);
  return (
    <FlatList
      ref={list}
      keyExtractor={byPosition}
      initialNumToRender={5}
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={16}
      windowSize={3}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={ListGap}
      ListHeaderComponentStyle={styles.listHeader}
      contentContainerStyle={[styles.page, useGutter()]}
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
