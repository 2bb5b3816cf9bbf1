import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText, FeaturedIcon, Panel, ScrollPage, SectionHeader } from '../design-system';
import { PlateGuide } from './PlateGuide';
import { ReadingEditor } from './ReadingEditor';

const STATE_ICONS = {
  undetermined: 'camera-outline',
  denied: 'lock-closed-outline',
  noCamera: 'videocam-off-outline',
  noReader: 'text-outline',
  readerFailed: 'text-outline',
  photoFailed: 'image-outline',
  nothingFound: 'scan-outline',
};

/** Says why the camera is not scanning, with the ways forward as `children`, and always offers typing. */
export function WithoutCamera({ state, children }) {
  const { t } = useTranslation();
  return (
    <ScrollPage>
      <Panel>
        <View style={styles.heading}>
          <FeaturedIcon name={STATE_ICONS[state]} />
          <AppText variant="section" role="heading" aria-level={2} style={styles.title}>
            {t(`scan.states.${state}.title`)}
          </AppText>
        </View>
        <AppText variant="secondary">{t(`scan.states.${state}.text`)}</AppText>
        {children}
      </Panel>
      <ReadingEditor />
      <SectionHeader title={t('guide.title')} />
      <PlateGuide />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  title: { flex: 1 },
});
