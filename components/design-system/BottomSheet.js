import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useColors } from '../../context/AppearanceContext';
import { useGutter } from '../../hooks/useScreenWidth';
import { radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

const SLIDE = { duration: 220 };
const DISMISS_DISTANCE = 120;

/** Slides up when mounted; dragging its top down closes it. */
export function BottomSheet({ title, onClose, children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, SLIDE)), [offset]);

  const drag = Gesture.Pan()
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY < DISMISS_DISTANCE) offset.set(withTiming(0, SLIDE));
      else offset.set(withTiming(height, SLIDE, () => scheduleOnRN(onClose)));
    });
  const frame = {
    backgroundColor: colors.canvas,
    marginTop: insets.top + spacing.xxl,
    paddingBottom: insets.bottom,
  };

  return (
    <Overlay label={title} onClose={onClose}>
      <Animated.View style={[styles.sheet, frame, slide]}>
        <GestureDetector gesture={drag}>
          <View style={[styles.top, gutter, { borderColor: colors.border }]}>
            <View style={[styles.grip, { backgroundColor: colors.fieldBorder }]} />
            <View style={styles.titleRow}>
              <AppText variant="section" role="heading" aria-level={2} style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card, flex: 1 },
  top: { borderBottomWidth: 1, paddingBottom: spacing.xs },
  grip: { alignSelf: 'center', borderRadius: radii.pill, height: 4, marginTop: spacing.sm, width: 40 },
  titleRow: { alignItems: 'center', flexDirection: 'row' },
  title: { flex: 1 },
});
