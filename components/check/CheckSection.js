import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText, RowGroup, SectionHeader, Stack, TextButton } from '../design-system';

const ROWS_PREVIEWED = 3;
const ROWS_ADDED = 40;

/** A titled group that mounts its first `preview` rows, and more each time that the user asks. */
export function CheckSection({
  name,
  note,
  rows,
  renderRow = (row) => row,
  preview = ROWS_PREVIEWED,
  children,
  ref,
}) {
  const { t } = useTranslation();
  const [added, setAdded] = useState(0);
  const title = t(`check.sections.${name}`);
  const remark = note ?? (rows.length === 0 && !children ? t('check.nothingListed') : null);
  const hidden = rows.length - preview - added;
  const more = t(hidden > ROWS_ADDED ? 'check.showMore' : 'check.showAll', { total: rows.length });
  return (
    <Stack ref={ref} role="group" aria-label={title}>
      <SectionHeader title={title} />
      {children}
      {remark && (
        <AppText variant="secondary" tone="muted">
          {remark}
        </AppText>
      )}
      {rows.length > 0 && (
        <RowGroup>
          {rows.slice(0, preview + added).map(renderRow)}
          {rows.length > preview && (
            <TextButton
              label={hidden > 0 ? more : t('check.showFewer')}
              icon={hidden > 0 ? 'chevron-down' : 'chevron-up'}
              aria-expanded={hidden <= 0}
              onPress={() => setAdded(hidden > 0 ? added + ROWS_ADDED : 0)}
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
