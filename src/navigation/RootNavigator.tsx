import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';

import { Screen, ScreenAccessoryContext } from 'src/components/Screen';
import { SignInPrompt } from 'src/features/auth/components/SignInPrompt';
import { MiniPlayer } from 'src/features/tapes/components/MiniPlayer';
import { useTheme } from 'src/theme/theme';

import { AccountGate } from './AccountGate';
import { AppEffects } from './AppEffects';
import { ExtraScreenContext } from './extraScreen';
import { HomeNavigator } from './HomeNavigator';
import { linking } from './linking';
import type { RootRoutes } from './routes';
import type { GuestPrompt } from './screenGroup';
import { stackScreens } from './stackScreens';

const Stack = createNativeStackNavigator<RootRoutes>();

function guardScreen(screen: ReactElement, guestAccess: 'allowed' | GuestPrompt): ReactElement {
  if (guestAccess === 'allowed') return screen;

  const guestFallback = (
    <Screen title={guestAccess.screenTitle}>
      <SignInPrompt {...guestAccess} />
    </Screen>
  );
  return <AccountGate guestFallback={guestFallback}>{screen}</AccountGate>;
}

export function RootNavigator(): ReactNode {
  const { scheme, colors } = useTheme();
  const extraScreen = useContext(ExtraScreenContext);
  const [isReady, setIsReady] = useState(false);
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      linking={linking}
      onReady={() => setIsReady(true)}
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background, card: colors.background },
      }}
    >
      <ScreenAccessoryContext value={<MiniPlayer />}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={HomeNavigator} />
          {stackScreens.map(([name, { component, guestAccess, isForm, hasHorizontalDrag }]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              layout={({ children }) => guardScreen(children, guestAccess)}
              options={{
                // Not a native modal, which would cover toasts and dialogs on iOS.
                animation: isForm ? 'slide_from_bottom' : 'default',
                fullScreenGestureEnabled: hasHorizontalDrag ? false : undefined,
              }}
            />
          ))}
          {extraScreen && <Stack.Screen name="Extra" component={extraScreen.component} />}
        </Stack.Navigator>
      </ScreenAccessoryContext>
      {isReady && <AppEffects />}
    </NavigationContainer>
  );
}
