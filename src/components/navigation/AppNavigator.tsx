import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AlertSync } from '../alerts/AlertSync';
import { FirstLaunchSheet } from '../firstLaunch/FirstLaunchSheet';
import { GuideVoice } from '../guide/GuideVoice';
import { FailedWriteMonitor } from '../places/FailedWriteMonitor';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { CompassScreen } from '../screens/compass/CompassScreen';
import { ForecastScreen } from '../screens/forecast/ForecastScreen';
import { GuideScreen } from '../screens/guide/GuideScreen';
import { RehearsalScreen } from '../screens/guide/RehearsalScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { PlaceDetailScreen } from '../screens/placeDetail/PlaceDetailScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { UsageReporter } from '../telemetry/UsageReporter';
import { useTheme } from '../ui/theme';
import { WidgetSync } from '../widget/WidgetSync';
import type { Route, RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

export function AppNavigator({ initialRoutes }: { initialRoutes: Route[] }): ReactElement {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      initialState={{ routes: [{ name: 'Home' }, ...initialRoutes] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
        <Stack.Screen name="Map" component={MapScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Compass" component={CompassScreen} />
        <Stack.Screen name="Forecast" component={ForecastScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="Rehearsal" component={RehearsalScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
      <FirstLaunchSheet />
      <AlertSync />
      <GuideVoice />
      <WidgetSync />
      <UsageReporter />
      <FailedWriteMonitor />
    </NavigationContainer>
  );
}
