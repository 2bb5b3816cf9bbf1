import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useGutter } from '../../hooks/useScreenWidth';
import { spacing } from '../../theme';

/** Items side by side, which move to a new line when text is large or the screen narrow. */
export const Wrap = ({ style, ...viewProps }) => <View style={[styles.wrap, style]} {...viewProps} />;

export const Stack = ({ style, ...viewProps }) => <View style={[styles.stack, style]} {...viewProps} />;

/**
 * A page that scrolls, and keeps the focused field and its error above the keyboard. It returns to its top when
 * `restartKey` changes.
 */
export function ScrollPage({ restartKey, ...scrollProps }) {
  const page = useRef(null);
  useEffect(() => page.current.scrollTo({ y: 0, animated: false }), [restartKey]);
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
  const list = useRef(null);
  useEffect(() => list.current.scrollToOffset({ offset: 0, animated: false }), [restartKey]);
  return (
    <FlatList
      ref={list}
      initialNumToRender={7}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.page, styles.list, useGutter()]}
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
  list: { gap: 10 },
  bar: { gap: 10, paddingBottom: spacing.xs, paddingTop: 14 },
});
