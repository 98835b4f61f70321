import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { AccountScreen } from '../screens/Account/AccountScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { ProductsScreen } from '../screens/Products/ProductsScreen';
import { ProgramScreen } from '../screens/Program/ProgramScreen';
import { ScanScreen } from '../screens/Scan/ScanScreen';
import { TabBar } from './TabBar/TabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const { t } = useTranslation();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={{ title: t('tabs.home'), icon: 'home' }}
      />
      <Tab.Screen
        name="Products"
        component={ProductsScreen}
        options={{ title: t('tabs.products'), icon: 'search' }}
      />
      <Tab.Screen
        name="Scan"
        component={ScanScreen}
        options={{ title: t('tabs.scan'), icon: 'scan', isEmphasized: true }}
      />
      <Tab.Screen
        name="Program"
        component={ProgramScreen}
        options={{ title: t('tabs.program'), icon: 'ribbon' }}
      />
      <Tab.Screen
        name="Account"
        component={AccountScreen}
        options={{ title: t('tabs.account'), icon: 'person' }}
      />
    </Tab.Navigator>
  );
}
