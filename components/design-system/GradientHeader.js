import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../../context/AppearanceContext';
import { useGutter, useIsNarrow } from '../../hooks/useScreenWidth';
import { radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { IconButton } from './IconButton';

// The header never scrolls away, so its text grows less than the page's.
const HEADER_TEXT = { tone: 'onHeader', maxFontSizeMultiplier: 1.3 };

export function GradientHeader({ title, subtitle, onBack }) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  return (
    <Gradient
      colors={colors.headerGradient}
      style={[styles.header, useGutter(), { paddingTop: insets.top + spacing.md }]}
    >
      {onBack && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          tone="onHeader"
          onPress={onBack}
          style={[styles.back, { backgroundColor: colors.headerButton }]}
        />
      )}
      <View style={styles.words}>
        <AppText variant={onBack ? 'section' : 'title'} role="heading" {...HEADER_TEXT}>
          {title}
        </AppText>
        {subtitle && !isNarrow && (
          <AppText variant="label" {...HEADER_TEXT}>
            {subtitle}
          </AppText>
        )}
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.md },
  back: { borderRadius: radii.pill },
  words: { flex: 1 },
});
