import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUpdateStatus } from '../../hooks/useUpdateStatus';
import { spacing } from '../../theme';
import { AppText, ProgressBar } from '../design-system';

/** How far the running update is in its phase, when that is known. */
export function UpdateProgress() {
  const { t } = useTranslation();
  const { phase, progress } = useUpdateStatus();
  if (progress === null) return null;
  return (
    <View style={styles.progress}>
      <ProgressBar fraction={progress} label={t(`updates.phases.${phase}`)} />
      <AppText variant="secondary" tone="muted" style={styles.percent} aria-hidden>
        {t('updates.progress', { percent: Math.round(progress * 100) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', gap: spacing.xs },
  percent: { textAlign: 'center' },
});
