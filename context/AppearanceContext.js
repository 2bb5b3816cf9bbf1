import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { palettes } from '../theme';

const AppearanceContext = createContext(palettes.light);

export function AppearanceProvider({ children }) {
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  return <AppearanceContext value={palette}>{children}</AppearanceContext>;
}

export const useColors = () => use(AppearanceContext);
