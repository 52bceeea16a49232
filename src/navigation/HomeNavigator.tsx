import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ReactNode } from 'react';

import { selectIsSignedIn } from 'src/features/auth/authSlice';
import { selectIsBrowsingAsGuest } from 'src/features/preferences/preferencesSlice';
import { useAppSelector } from 'src/hooks/redux';
import { WelcomeScreen } from 'src/screens/WelcomeScreen';
import { useTheme } from 'src/theme/theme';

import { DrawerMenu } from './DrawerMenu';
import type { DrawerRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Drawer = createDrawerNavigator<DrawerRoutes>();

export function HomeNavigator(): ReactNode {
  const { colors } = useTheme();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isBrowsingAsGuest = useAppSelector(selectIsBrowsingAsGuest);
  if (!isSignedIn && !isBrowsingAsGuest) return <WelcomeScreen />;

  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        overlayColor: colors.backdrop,
        drawerStyle: { width: 288 },
      }}
    >
      <Drawer.Screen name="Tabs" component={TabNavigator} />
    </Drawer.Navigator>
  );
}
