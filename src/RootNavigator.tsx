import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { TabBar } from './components/TabBar';
import { useExternalNavigation } from './hooks/useExternalNavigation';
import { useSnackbarTimeout } from './hooks/useSnackbarTimeout';
import { useStoreValue } from './hooks/useStoreValue';
import { useTheme } from './libs/theme/useTheme';
import { AddSheetScreen } from './screens/AddSheet/AddSheetScreen';
import { ArchiveScreen } from './screens/Archive/ArchiveScreen';
import { BackupScreen } from './screens/Backup/BackupScreen';
import { ConfirmScreen } from './screens/Confirm/ConfirmScreen';
import { DetailScreen } from './screens/Detail/DetailScreen';
import { DeletionCodeScreen } from './screens/EmailCode/DeletionCodeScreen';
import { EmailCodeScreen } from './screens/EmailCode/EmailCodeScreen';
import { EmailEntryScreen } from './screens/EmailEntry/EmailEntryScreen';
import { FullscreenScreen } from './screens/Fullscreen/FullscreenScreen';
import { HomeScreen } from './screens/Home/HomeScreen';
import { PasteTextScreen } from './screens/PasteText/PasteTextScreen';
import { SettingsScreen } from './screens/Settings/SettingsScreen';
import { WelcomeScreen } from './screens/Welcome/WelcomeScreen';
import type { RootParamList, TabParamList } from './types/navigation.types';

const Stack = createNativeStackNavigator<RootParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

// On iOS the native stack owns the status bar and ignores the StatusBar component.
const WELCOME_OPTIONS = Platform.select({
  ios: { statusBarStyle: 'dark' } as const,
});

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

function TabNavigator() {
  useExternalNavigation();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Archive" component={ArchiveScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator() {
  const { colors, colorScheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isSignedIn = useStoreValue('session', state => state.account !== null);
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  useSnackbarTimeout();

  return (
    <NavigationContainer
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}
      >
        {isSignedIn ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Detail" component={DetailScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="DeletionCode" component={DeletionCodeScreen} />
            <Stack.Group
              screenOptions={{
                gestureEnabled: false,
                animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
              }}
            >
              <Stack.Screen name="PasteText" component={PasteTextScreen} />
              <Stack.Screen name="Confirm" component={ConfirmScreen} />
            </Stack.Group>
            <Stack.Group
              screenOptions={{
                presentation: 'transparentModal',
                animation: 'fade',
              }}
            >
              <Stack.Screen name="AddSheet" component={AddSheetScreen} />
              <Stack.Screen name="Fullscreen" component={FullscreenScreen} />
            </Stack.Group>
          </>
        ) : (
          <>
            <Stack.Screen
              name="Welcome"
              component={WelcomeScreen}
              options={WELCOME_OPTIONS}
            />
            <Stack.Screen name="EmailEntry" component={EmailEntryScreen} />
            <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
