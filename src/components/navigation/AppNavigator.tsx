import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AlertTapHandler } from '@/components/alerts/AlertTapHandler';
import { FirstLaunchSheet } from '@/components/firstLaunch/FirstLaunchSheet';
import { RunningGuideFrame } from '@/components/guide/RunningGuideFrame';
import { ChecklistScreen } from '@/components/screens/checklist/ChecklistScreen';
import { CompareScreen } from '@/components/screens/compare/CompareScreen';
import { CompassScreen } from '@/components/screens/compass/CompassScreen';
import { EclipsesScreen } from '@/components/screens/eclipses/EclipsesScreen';
import { ForecastScreen } from '@/components/screens/forecast/ForecastScreen';
import { GuideScreen } from '@/components/screens/guide/GuideScreen';
import { RehearsalScreen } from '@/components/screens/guide/RehearsalScreen';
import { HomeScreen } from '@/components/screens/home/HomeScreen';
import { MapScreen } from '@/components/screens/map/MapScreen';
import { PlaceDetailScreen } from '@/components/screens/placeDetail/PlaceDetailScreen';
import { SearchScreen } from '@/components/screens/search/SearchScreen';
import { AboutScreen } from '@/components/screens/settings/AboutScreen';
import { SettingsScreen } from '@/components/screens/settings/SettingsScreen';
import { UsageReporter } from '@/components/telemetry/UsageReporter';
import { useTheme } from '@/hooks/useTheme';
import type { Route, RouteParams } from '@/services/navigation/routes';

import { AppLinkHandler } from './AppLinkHandler';
import { ScreenDataGate } from './ScreenDataGate';

const Stack = createNativeStackNavigator<RouteParams>();

export function AppNavigator({ initialRoutes }: { initialRoutes: Route[] }): ReactElement {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      initialState={{ routes: [{ name: 'Home' }, ...initialRoutes] }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        screenLayout={({ route, children }) => {
          const screen =
            route.name === 'Home' ? children : <ScreenDataGate>{children}</ScreenDataGate>;
          return route.name === 'Guide' ? screen : <RunningGuideFrame>{screen}</RunningGuideFrame>;
        }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
        <Stack.Screen name="Map" component={MapScreen} />
        <Stack.Screen name="Eclipses" component={EclipsesScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Compass" component={CompassScreen} />
        <Stack.Screen name="Forecast" component={ForecastScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="Rehearsal" component={RehearsalScreen} />
        <Stack.Screen name="Checklist" component={ChecklistScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
      <FirstLaunchSheet />
      <AlertTapHandler />
      <AppLinkHandler />
      <UsageReporter />
    </NavigationContainer>
  );
}
