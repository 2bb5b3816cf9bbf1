import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_600SemiBold } from '@expo-google-fonts/jetbrains-mono/600SemiBold';

export const fontFiles = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, JetBrainsMono_600SemiBold };

const regular = { fontFamily: 'Inter_400Regular' };
const semiBold = { fontFamily: 'Inter_600SemiBold' };
const bold = { fontFamily: 'Inter_700Bold' };
const mono = { fontFamily: 'JetBrainsMono_600SemiBold' };

export const typography = {
  title: { ...bold, fontSize: 24, lineHeight: 30 },
  section: { ...bold, fontSize: 18, lineHeight: 24 },
  body: { ...regular, fontSize: 16, lineHeight: 23 },
  strong: { ...semiBold, fontSize: 16, lineHeight: 22 },
  button: { ...bold, fontSize: 16, lineHeight: 21 },
  input: { ...regular, fontSize: 16 },
  codeInput: { ...mono, fontSize: 14 },
  secondary: { ...regular, fontSize: 14, lineHeight: 20 },
  label: { ...semiBold, fontSize: 14, lineHeight: 20 },
  caption: { ...regular, fontSize: 12, lineHeight: 17 },
  tag: { ...semiBold, fontSize: 12, lineHeight: 17 },
  overline: { ...semiBold, fontSize: 12, lineHeight: 17, letterSpacing: 1, textTransform: 'uppercase' },
  tab: { ...semiBold, fontSize: 10, lineHeight: 14 },
  smallCode: { ...mono, fontSize: 12, lineHeight: 17 },
  code: { ...mono, fontSize: 14, lineHeight: 20 },
  largeCode: { ...mono, fontSize: 22, lineHeight: 28 },
};
