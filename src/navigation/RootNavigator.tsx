import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ImportFlow } from '../components/import/ImportFlow';
import { LibraryScreen } from '../screens/LibraryScreen';
import { MoveStartScreen } from '../screens/MoveStartScreen';
import { RouteMapScreen } from '../screens/RouteMapScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SplitScreen } from '../screens/SplitScreen';
import { TrimScreen } from '../screens/TrimScreen';
import { WaypointEditorScreen } from '../screens/WaypointEditorScreen';
import { useTheme } from '../theme/useTheme';
import type { ScreenParams } from './screenParams';

const Stack = createNativeStackNavigator<ScreenParams>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 the back swipe starts anywhere by default, which would take drags from the map.
  fullScreenGestureEnabled: false,
  // React Native's StatusBar has no effect in an app built with the iOS 27 SDK.
  statusBarStyle: 'light',
};

export function RootNavigator(): ReactElement {
  const { isDark } = useTheme();
  return (
    <NavigationContainer theme={isDark ? DarkTheme : DefaultTheme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="RouteMap" component={RouteMapScreen} />
        <Stack.Screen name="Trim" component={TrimScreen} />
        <Stack.Screen name="Split" component={SplitScreen} />
        <Stack.Screen name="MoveStart" component={MoveStartScreen} />
        <Stack.Screen name="WaypointEditor" component={WaypointEditorScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
      <ImportFlow />
    </NavigationContainer>
  );
}
