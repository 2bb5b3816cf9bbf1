import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors } from '../../context/AppearanceContext';
import { radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PillButton } from './PillButton';

export const EmptyState = ({ icon, title, hint, children }) => (
  <View style={styles.state}>
    <Icon name={icon} size={48} />
    <AppText variant="section" role="heading" aria-level={2} style={styles.centred}>
      {title}
    </AppText>
    {hint && (
      <AppText tone="muted" style={styles.centred}>
        {hint}
      </AppText>
    )}
    {children && <View style={styles.actions}>{children}</View>}
  </View>
);

export function LoadingState({ label, children }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={colors.primary} aria-hidden />
      <AppText tone="muted" style={styles.centred}>
        {label ?? t('common.loading')}
      </AppText>
      {children}
    </View>
  );
}

/** Stands in for a query's data until there is some. */
export function PendingQuery({ query }) {
  const { t } = useTranslation();
  if (!query.isError) return <LoadingState />;
  return (
    <EmptyState icon="warning-outline" title={t('common.readFailed')} hint={t('common.nothingLost')}>
      <PillButton label={t('common.retry')} onPress={query.refetch} />
    </EmptyState>
  );
}

export function ProgressBar({ fraction, label }) {
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { backgroundColor: colors.primary, width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Near the top, where an open keyboard does not cover it.
  state: { alignItems: 'center', gap: spacing.md, paddingVertical: 32 },
  centred: { maxWidth: '100%', textAlign: 'center' },
  actions: { gap: 10, marginTop: spacing.xs, maxWidth: 350, width: '100%' },
  bar: { borderRadius: radii.pill, height: 8 },
});
