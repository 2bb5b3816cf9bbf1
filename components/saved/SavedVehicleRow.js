import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../context/AppearanceContext';
import { cluesOfSaved } from '../../domain/savedVehicle';
import { useSavedNames } from '../../hooks/useSavedNames';
import { MIN_TARGET, radii, spacing } from '../../theme';
import { AnswerSummary } from '../answer/AnswerSummary';
import { AppText, IconButton, Touchable } from '../design-system';

/** A saved vehicle and its answer. Both `onPick` and the optional `onEdit` are given its id. */
export function SavedVehicleRow({ saved, showsNotes, onPick, onEdit }) {
  const { t } = useTranslation();
  const colors = useColors();
  const namesOf = useSavedNames();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Touchable style={styles.words} onPress={() => onPick(saved.id)}>
        <AppText variant="strong" style={onEdit && styles.besideButton}>
          {saved.nickname}
        </AppText>
        <AnswerSummary clues={cluesOfSaved(saved)} />
        <AppText variant="caption">{namesOf(saved).line}</AppText>
        {showsNotes && saved.notes !== '' && (
          <AppText variant="caption" tone="muted" numberOfLines={2}>
            {saved.notes}
          </AppText>
        )}
      </Touchable>
      {onEdit && (
        <IconButton
          icon="create-outline"
          tone="primary"
          label={t('saved.edit', { nickname: saved.nickname })}
          onPress={() => onEdit(saved.id)}
          style={styles.edit}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.group, borderWidth: 1 },
  words: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  besideButton: { marginRight: MIN_TARGET - spacing.md },
  edit: { position: 'absolute', right: spacing.xs, top: 0 },
});
