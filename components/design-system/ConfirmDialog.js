import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useColors } from '../../context/AppearanceContext';
import { radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Overlay } from './Overlay';
import { PillButton } from './PillButton';

const DESTRUCTIVE_LOOK = { variant: 'outline', tone: 'error' };

export function ConfirmDialog({ title, text, confirmLabel, destructive, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Overlay label={title} onClose={onCancel} style={styles.centre}>
      <ScrollView
        style={[styles.dialog, { backgroundColor: colors.surface }]}
        contentContainerStyle={styles.content}
      >
        <AppText variant="section" role="heading" aria-level={2}>
          {title}
        </AppText>
        <AppText>{text}</AppText>
        <PillButton label={confirmLabel} onPress={onConfirm} {...(destructive && DESTRUCTIVE_LOOK)} />
        <PillButton label={t('common.cancel')} variant="plain" onPress={onCancel} />
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 60,
  },
  dialog: { borderRadius: radii.group, flexGrow: 0, maxWidth: 400, width: '100%' },
  content: { gap: spacing.md, padding: spacing.xl },
});
