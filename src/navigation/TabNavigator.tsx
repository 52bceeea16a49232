import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { selectIsSignedIn } from 'src/features/auth/authSlice';
import { SignInPrompt } from 'src/features/auth/components/SignInPrompt';
import { useAppSelector } from 'src/hooks/redux';

import { AccountGate } from './AccountGate';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { TabHeader } from './TabHeader';
import { TABS } from './tabs';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const isSignedIn = useAppSelector(selectIsSignedIn);

  return (
    <Tabs.Navigator
      initialRouteName={isSignedIn ? 'Dispatch' : 'Ships'}
      backBehavior="initialRoute"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, icon, component, guestPrompt }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          layout={({ children }) => (
            <KeyboardAvoidingView behavior="padding" style={styles.tab}>
              <TabHeader title={name} />
              {guestPrompt ? (
                <AccountGate guestFallback={<SignInPrompt icon={icon} {...guestPrompt} />}>
                  {children}
                </AccountGate>
              ) : (
                children
              )}
            </KeyboardAvoidingView>
          )}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({ tab: { flex: 1 } });
