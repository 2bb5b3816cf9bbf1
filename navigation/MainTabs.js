import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/design-system';
import { useColors } from '../context/AppearanceContext';
import CatalogSearchScreen from '../screens/CatalogSearchScreen';
import CheckScreen from '../screens/CheckScreen';
import LabelCaptureScreen from '../screens/LabelCaptureScreen';
import MoreScreen from '../screens/MoreScreen';
import RulesScreen from '../screens/RulesScreen';
import { typography } from '../theme';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 56;
// Reaches into the tab's padding, or "Comprobar" is cut on the narrowest phones.
const TAB_LABEL = { ...typography.tab, marginHorizontal: -5, maxWidth: 80 };
const DOCUMENT_TITLE = { enabled: false };
const TABS = [
  { name: 'Search', icon: 'search', home: CatalogSearchScreen },
  { name: 'Scan', icon: 'camera', home: LabelCaptureScreen },
  { name: 'Check', icon: 'shield-checkmark', home: CheckScreen },
  { name: 'Rules', icon: 'book', home: RulesScreen },
  { name: 'More', icon: 'ellipsis-horizontal-circle', home: MoreScreen },
];

const navigationTheme = ({ scheme, primary, canvas, surface, text, border }) => ({
  ...DefaultTheme,
  dark: scheme === 'dark',
  colors: { ...DefaultTheme.colors, primary, background: canvas, card: surface, text, border },
});

export function MainTabs() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <NavigationContainer theme={navigationTheme(colors)} documentTitle={DOCUMENT_TITLE}>
      <Tabs.Navigator
        backBehavior="history"
        screenOptions={{
          headerShown: false,
          tabBarAllowFontScaling: false,
          tabBarInactiveTintColor: colors.muted,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: TAB_LABEL,
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        }}
      >
        {TABS.map(({ name, icon, home }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title: t(`tabs.${name}`),
              tabBarAccessibilityLabel: t(`tabs.${name}`),
              tabBarIcon: ({ focused, color }) => (
                <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
              ),
            }}
          >
            {() => <TabStack tab={name} home={home} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
