import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../context/AppearanceContext';
import { useOpenTab } from '../../hooks/useOpenTab';
import { usePrepareSearch } from '../../hooks/usePrepareSearch';
import { useIsNarrow } from '../../hooks/useScreenWidth';
import { setSearchQuery } from '../../stores/searchStore';
import { CONTROL_HEIGHT, radii, spacing } from '../../theme';
import { IconButton, PinnedBar, SearchField } from '../design-system';

export function SearchBar({ query, onSubmit }) {
  const { t } = useTranslation();
  const colors = useColors();
  const openTab = useOpenTab();
  const isNarrow = useIsNarrow();
  const prepareSearch = usePrepareSearch();
  return (
    <PinnedBar>
      <View style={styles.bar}>
        <SearchField
          label={t('search.field')}
          value={query}
          onChangeText={setSearchQuery}
          onFocus={prepareSearch}
          onSubmitEditing={onSubmit}
          style={styles.field}
        />
        {!isNarrow && (
          <IconButton
            icon="camera"
            tone="onPrimary"
            label={t('search.scanPlate')}
            onPress={() => openTab('Scan')}
            style={[styles.scan, { backgroundColor: colors.primary }]}
          />
        )}
      </View>
    </PinnedBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
  scan: { borderRadius: radii.field, width: CONTROL_HEIGHT },
});
