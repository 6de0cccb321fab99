import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type FC } from 'react';
import { useActions, usePlanner } from '@/hooks/planner';
import { t } from '@/locales';
import { OnboardingScreen } from '@/screens/OnboardingScreen';
import { PlaceFormScreen } from '@/screens/PlaceFormScreen';
import { PlacesScreen } from '@/screens/PlacesScreen';
import { CalendarSourcesScreen } from '@/screens/settings/CalendarSourcesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { UsualStartScreen } from '@/screens/settings/UsualStartScreen';
import { TaskDetailScreen } from '@/screens/TaskDetailScreen';
import { TaskFormScreen } from '@/screens/TaskFormScreen';
import { TodayScreen } from '@/screens/TodayScreen';
import { TrayScreen } from '@/screens/TrayScreen';
import { TripDetailScreen } from '@/screens/TripDetailScreen';
import { TripFormScreen } from '@/screens/TripFormScreen';
import { UpgradeScreen } from '@/screens/UpgradeScreen';
import { usePalette } from '@/theme';
import { GlassBar } from './GlassBar';
import type { StackRoutes, TabRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();
const NO_HEADER = { headerShown: false };

/** A tapped reminder opens its trip or task, on top of whatever is there. */
const useOpenTapped = (): void => {
  const navigation = useNavigation();
  const { markOpened } = useActions();
  const opening = usePlanner((state) => state.opening);
  useEffect(() => {
    if (!opening) return;
    markOpened();
    if (opening.owner === 'trips') navigation.navigate('TripDetail', { id: opening.id });
    else navigation.navigate('TaskDetail', { id: opening.id, day: opening.day });
  }, [opening, navigation, markOpened]);
};

// `getComponent` keeps a screen's module from running until the screen is opened.
const Tabs: FC = () => {
  useOpenTapped();
  return (
    <Tab.Navigator screenOptions={NO_HEADER} tabBar={(props) => <GlassBar {...props} />}>
      <Tab.Screen name="Today" getComponent={() => TodayScreen} />
      <Tab.Screen name="Tray" getComponent={() => TrayScreen} />
      <Tab.Screen name="Places" getComponent={() => PlacesScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
};

export const Navigator: FC = () => {
  const { scheme, page } = usePalette();
  const onboarded = usePlanner((state) => state.settings.onboarded);
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background: page } }}
      documentTitle={{ formatter: () => t('app.name') }}
    >
      <Stack.Navigator screenOptions={NO_HEADER}>
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="TripForm" getComponent={() => TripFormScreen} />
            <Stack.Screen name="TripDetail" getComponent={() => TripDetailScreen} />
            <Stack.Screen name="TaskForm" getComponent={() => TaskFormScreen} />
            <Stack.Screen name="TaskDetail" getComponent={() => TaskDetailScreen} />
            <Stack.Screen name="PlaceForm" getComponent={() => PlaceFormScreen} />
            <Stack.Screen name="UsualStart" getComponent={() => UsualStartScreen} />
            <Stack.Screen name="CalendarSources" getComponent={() => CalendarSourcesScreen} />
            <Stack.Screen name="Upgrade" getComponent={() => UpgradeScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
