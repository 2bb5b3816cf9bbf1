import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../context/AppearanceContext';
import { radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const SectionHeader = ({ title }) => (
  <AppText variant="overline" tone="muted" role="heading" aria-level={2} style={styles.header}>
    {title}
  </AppText>
);

/** Rows in one rounded block, with dividers between them. */
export function RowGroup({ children, ...viewProps }) {
  const colors = useColors();
  return (
    <View
      style={[styles.group, { backgroundColor: colors.surface, borderColor: colors.border }]}
      {...viewProps}
    >
      {Children.toArray(children).map((row, position) => (
        <View key={row.key} style={position > 0 && [styles.divider, { borderColor: colors.border }]}>
          {row}
        </View>
      ))}
    </View>
  );
}

/** `standalone` gives the row its own card, for lists that are too long for a `RowGroup`. */
export function Row({ leading, title, subtitle, children, trailing, standalone, ...touchableProps }) {
  const colors = useColors();
  const Container = touchableProps.onPress ? Touchable : View;
  const card = standalone && [styles.group, { backgroundColor: colors.surface, borderColor: colors.border }];
  return (
    <Container style={[styles.row, card]} {...touchableProps}>
      {leading}
      <View style={styles.words}>
        {title && <AppText variant="strong">{title}</AppText>}
        {subtitle && (
          <AppText variant="secondary" tone="muted">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {trailing ?? (touchableProps.onPress && <Icon name="chevron-forward" />)}
    </Container>
  );
}

export function DetailRow({ label, value, note, valueTone }) {
  return (
    <View accessible style={styles.detail}>
      <AppText variant="secondary" tone="muted">
        {label}
      </AppText>
      <View style={styles.detailValue}>
        <AppText variant={valueTone ? 'secondary' : 'label'} tone={valueTone} style={styles.right}>
          {value}
        </AppText>
        {note && (
          <AppText variant="caption" tone="muted" style={styles.right}>
            {note}
          </AppText>
        )}
      </View>
    </View>
  );
}

const rowPadding = { paddingHorizontal: spacing.lg, paddingVertical: spacing.md };

const styles = StyleSheet.create({
  header: { marginBottom: -spacing.xs, marginTop: spacing.md },
  group: { borderRadius: radii.group, borderWidth: 1 },
  divider: { borderTopWidth: 1 },
  row: { ...rowPadding, alignItems: 'center', flexDirection: 'row', gap: spacing.md, minHeight: 52 },
  words: { flex: 1, gap: 3 },
  detail: { ...rowPadding, columnGap: spacing.lg, flexDirection: 'row', flexWrap: 'wrap' },
  detailValue: { flexGrow: 1, flexShrink: 1 },
  right: { textAlign: 'right' },
});
