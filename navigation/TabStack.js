import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '../components/design-system';
import AboutScreen from '../screens/AboutScreen';
import CheckHistoryScreen from '../screens/CheckHistoryScreen';
import DataStatusScreen from '../screens/DataStatusScreen';
import GuideScreen from '../screens/GuideScreen';
import InfractionScreen from '../screens/InfractionScreen';
import LabelReviewScreen from '../screens/LabelReviewScreen';
import LanguageScreen from '../screens/LanguageScreen';
import MyVehicleFormScreen from '../screens/MyVehicleFormScreen';
import MyVehiclesScreen from '../screens/MyVehiclesScreen';
import NewsItemScreen from '../screens/NewsItemScreen';
import NewsScreen from '../screens/NewsScreen';
import QuestionsScreen from '../screens/QuestionsScreen';
import RuleScreen from '../screens/RuleScreen';
import VehicleSheetScreen from '../screens/VehicleSheetScreen';

const Stack = createNativeStackNavigator();

// Any tab can open any of these, so "back" always returns to where the user came from.
const DETAIL_SCREENS = {
  VehicleSheet: VehicleSheetScreen,
  LabelReview: LabelReviewScreen,
  Questions: QuestionsScreen,
  Rule: RuleScreen,
  Infraction: InfractionScreen,
  Guide: GuideScreen,
  MyVehicles: MyVehiclesScreen,
  MyVehicleForm: MyVehicleFormScreen,
  CheckHistory: CheckHistoryScreen,
  News: NewsScreen,
  NewsItem: NewsItemScreen,
  DataStatus: DataStatusScreen,
  Language: LanguageScreen,
  About: AboutScreen,
};

const SCREEN_OPTIONS = {
  header: ({ options, back, navigation }) => (
    <GradientHeader
      title={options.title}
      subtitle={options.subtitle}
      onBack={back && (() => navigation.goBack())}
    />
  ),
};

export function TabStack({ tab, home }) {
  const { t } = useTranslation();
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen
        name="Home"
        component={home}
        options={{ title: t(`homes.${tab}.title`), subtitle: t(`homes.${tab}.subtitle`) }}
      />
      {Object.entries(DETAIL_SCREENS).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} options={{ title: t(`titles.${name}`) }} />
      ))}
    </Stack.Navigator>
  );
}
