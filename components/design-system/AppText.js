import { Text } from 'react-native';

import { useColors } from '../../context/AppearanceContext';
import { typography } from '../../theme';

export function AppText({ variant = 'body', tone = 'text', style, ...textProps }) {
  const colors = useColors();
  return <Text style={[typography[variant], { color: colors[tone] }, style]} {...textProps} />;
}
