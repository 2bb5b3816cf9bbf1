import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_PHOTO_MEGAPIXELS } from '../../domain/picture/scanState';
import { spacing } from '../../theme';
import {
  Announcement,
  AppText,
  Icon,
  Panel,
  PillButton,
  ScrollPage,
  SectionHeader,
  TextButton,
  Wrap,
} from '../design-system';
import { PlateGuide } from './PlateGuide';
import { ReadingEditor } from './ReadingEditor';

/** Each reason's icon and its ways forward, the main one first. */
const REASONS = {
  undetermined: { icon: 'camera-outline', ways: ['camera', 'photo'] },
  denied: { icon: 'lock-closed-outline', ways: ['settings', 'photo', 'camera'] },
  noCamera: { icon: 'videocam-off-outline', ways: ['photo', 'camera'] },
  noReader: { icon: 'text-outline', ways: [] },
  paused: { icon: 'pause-circle-outline', ways: ['camera', 'photo'] },
  nothingFound: { icon: 'scan-outline', ways: ['camera', 'photo'] },
  noText: { icon: 'scan-outline', ways: ['camera', 'photo'] },
  readerNotLoaded: { icon: 'cloud-offline-outline', ways: ['reload', 'photo'] },
  readerFailed: { icon: 'text-outline', ways: ['camera', 'photo'] },
  photoFailed: { icon: 'image-outline', ways: ['photo', 'camera'] },
  photoTooLarge: { icon: 'image-outline', ways: ['photo', 'camera'] },
};

function buttonsFor(t, camera, { state, send, choosePhoto }) {
  function startCamera() {
    send({ type: 'restarted' });
    camera.request();
  }
  const { photo } = state;
  const cameraLabel = t(camera.access === 'undetermined' ? 'scan.allowCamera' : 'scan.retryCamera');
  return {
    camera: { label: cameraLabel, icon: 'camera-outline', onPress: startCamera },
    photo: { label: t('scan.pickPhoto'), icon: 'images-outline', onPress: choosePhoto },
    settings: { label: t('scan.openSettings'), icon: 'settings-outline', onPress: camera.openSettings },
    reload: {
      label: t('common.retry'),
      icon: 'refresh-outline',
      onPress: photo ? () => send({ type: 'photoPicked', photo }) : startCamera,
    },
  };
}

/** Says why the camera is not scanning, and offers typing high enough for its result to show on a small phone. */
export function WithoutCamera({ reason, camera, scan }) {
  const { t } = useTranslation();
  const { icon, ways } = REASONS[reason];
  const buttons = buttonsFor(t, camera, scan);
  const [mainWay, ...otherWays] = ways;
  const title = t(`scan.states.${reason}.title`);
  const textKey = reason === 'denied' && camera.settingsFailed ? 'settingsByHand' : `states.${reason}.text`;
  return (
    <ScrollPage restartKey={reason}>
      <Panel style={styles.panel}>
        {reason === scan.state.name && <Announcement message={`${title}.`} />}
        <View style={styles.heading}>
          <Icon name={icon} size={22} tone="primary" />
          <AppText variant="section" role="heading" aria-level={2} style={styles.title}>
            {title}
          </AppText>
        </View>
        <AppText variant="secondary">{t(`scan.${textKey}`, { limit: MAX_PHOTO_MEGAPIXELS })}</AppText>
        {mainWay && <PillButton {...buttons[mainWay]} />}
      </Panel>
      <ReadingEditor />
      <Wrap style={styles.otherWays}>
        {otherWays.map((way) => (
          <TextButton key={way} {...buttons[way]} />
        ))}
      </Wrap>
      <SectionHeader title={t('guide.title')} />
      <PlateGuide />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, paddingVertical: 14 },
  heading: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  otherWays: { columnGap: spacing.xl, rowGap: 0 },
});
