import { StyleSheet, View } from 'react-native';

import { cameraColors, radii } from '../../theme';

const CORNERS = [
  { left: -2, top: -2 },
  { right: -2, top: -2, transform: [{ rotate: '90deg' }] },
  { right: -2, bottom: -2, transform: [{ rotate: '180deg' }] },
  { left: -2, bottom: -2, transform: [{ rotate: '270deg' }] },
];

/** A clear window with corner marks, in the middle of a dimmed surround. */
export function ViewfinderFrame({ preview, size, hasFindings }) {
  const [side, end] = [(preview.width - size.width) / 2, (preview.height - size.height) / 2];
  const surround = {
    borderLeftWidth: side,
    borderRightWidth: side,
    borderTopWidth: end,
    borderBottomWidth: end,
  };
  const borderColor = hasFindings ? cameraColors.found : cameraColors.onControl;
  return (
    <View style={[StyleSheet.absoluteFill, styles.surround, surround]}>
      {CORNERS.map((corner, position) => (
        <View key={position} style={[styles.corner, corner, { borderColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  surround: { borderColor: cameraColors.dim, pointerEvents: 'none' },
  corner: {
    borderLeftWidth: 4,
    borderTopLeftRadius: radii.control,
    borderTopWidth: 4,
    height: 32,
    position: 'absolute',
    width: 32,
  },
});
