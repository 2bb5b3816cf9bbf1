import { StyleSheet, Text } from 'react-native';

import { useColors } from '../../context/AppearanceContext';
import { typography } from '../../theme';

const variants = StyleSheet.create(typography);

export function AppText({ variant = 'body', tone = 'text', style, ...textProps }) {
  const colors = useColors();
  return <Text style={[variants[variant], { color: colors[tone] }, style]} {...textProps} />;
}
