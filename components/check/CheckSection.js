import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText, RowGroup, SectionHeader, Stack, TextButton } from '../design-system';

export const ROWS_PREVIEWED = 3;

/** A titled group that shows its first `preview` rows until the user asks for all. */
export function CheckSection({ name, note, rows, preview = ROWS_PREVIEWED, children }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const title = t(`check.sections.${name}`);
  const remark = note ?? (rows.length === 0 && !children ? t('check.nothingListed') : null);
  return (
    <Stack role="group" aria-label={title}>
      <SectionHeader title={title} />
      {children}
      {remark && (
        <AppText variant="secondary" tone="muted">
          {remark}
        </AppText>
      )}
      {rows.length > 0 && (
        <RowGroup>
          {isExpanded ? rows : rows.slice(0, preview)}
          {rows.length > preview && (
            <TextButton
              label={isExpanded ? t('check.showFewer') : t('check.showAll', { total: rows.length })}
              icon={isExpanded ? 'chevron-up' : 'chevron-down'}
              aria-expanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
              style={styles.toggle}
            />
          )}
        </RowGroup>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  toggle: { paddingHorizontal: spacing.lg },
});
