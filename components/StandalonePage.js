import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useColors } from '../context/AppearanceContext';
import { GradientHeader, ScrollPage } from './design-system';

/** The frame of the screens that are shown without the tabs. */
export function StandalonePage({ children }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <SafeAreaView edges={['bottom']} style={[styles.page, { backgroundColor: colors.canvas }]}>
      <GradientHeader title={t('homes.Search.title')} subtitle={t('homes.Search.subtitle')} />
      <ScrollPage>{children}</ScrollPage>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
