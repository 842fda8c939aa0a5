import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { hideToast } from '../components/toast/showToast';
import { CareLogScreen } from '../screens/careLog/CareLogScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { WeeklyScreen } from '../screens/weekly/WeeklyScreen';
import { FloatingTabBar } from './FloatingTabBar';

const Tab = createBottomTabNavigator();

function renderTabBar({ state, navigation }) {
  return <FloatingTabBar state={state} navigation={navigation} />;
}

export function TabNavigator({ navigation }) {
  // A toast would cover the fixed footer of a page that opens over the tabs.
  useEffect(() => navigation.addListener('blur', hideToast), [navigation]);

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="CareLog" component={CareLogScreen} />
      <Tab.Screen name="Weekly" component={WeeklyScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
