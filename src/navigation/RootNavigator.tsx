import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';

import { SignInScreen } from '../screens/auth/SignInScreen';
import { NoteListScreen } from '../screens/noteList/NoteListScreen';
import { ScanQueueProvider } from '../screens/scan';
import { useAppSelector } from '../store/hooks';
import { selectSession } from '../store/sessionSlice';
import { useTheme } from '../theme';
import { accountScreens } from './accountScreens';
import { reportScreens } from './reportRoutes';
import { scanScreens } from './scanRoutes';
import { Stack } from './Stack';
import { Tabs } from './Tabs';

const SCREEN_OPTIONS = { headerShown: false };

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.card,
      text: colors.foreground,
      border: colors.divider,
      notification: colors.danger,
    },
  };
}

export function RootNavigator() {
  const session = useAppSelector(selectSession);
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      {session ? (
        <ScanQueueProvider>
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen
              name="NoteList"
              component={NoteListScreen}
              // From iOS 26 a drag anywhere pops the screen, also one that closes a swiped row.
              options={{ fullScreenGestureEnabled: false }}
            />
            {scanScreens}
            {reportScreens}
            {accountScreens}
          </Stack.Navigator>
        </ScanQueueProvider>
      ) : (
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </Stack.Navigator>
      )}
    </NavigationContainer>
  );
}
