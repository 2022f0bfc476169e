import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { HomeScreen } from '@/features/home/screens/HomeScreen';
import { PlanScreen } from '@/features/plan/screens/PlanScreen';
import { ProgressScreen } from '@/features/progress/screens/ProgressScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { ToolsScreen } from '@/features/tools/screens/ToolsScreen';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Home', component: HomeScreen, Icon: House, titleKey: 'common.tabs.home' },
  { name: 'Plan', component: PlanScreen, Icon: CalendarDays, titleKey: 'common.tabs.plan' },
  {
    name: 'Progress',
    component: ProgressScreen,
    Icon: ChartColumn,
    titleKey: 'common.tabs.progress',
  },
  { name: 'Tools', component: ToolsScreen, Icon: Calculator, titleKey: 'common.tabs.tools' },
  { name: 'Settings', component: SettingsScreen, Icon: Settings, titleKey: 'common.tabs.settings' },
];

export function TabNavigator() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, component, Icon, titleKey }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(titleKey), Icon }}
        />
      ))}
    </Tab.Navigator>
  );
}
