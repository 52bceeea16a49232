import { DrawerActions, useNavigation } from '@react-navigation/native';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from 'src/components/Header';
import { IconButton } from 'src/components/IconButton';
import { AlertsBellButton } from 'src/features/alerts/components/AlertsBellButton';
import { SessionExpiredBanner } from 'src/features/auth/components/SessionExpiredBanner';
import { ThemeSwitchButton } from 'src/features/preferences/ThemeSettings';

export function TabHeader({ title }: { title: string }): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View style={{ paddingTop: insets.top }}>
      <Header
        title={title}
        leading={
          <IconButton
            icon={Menu}
            label="Open the menu"
            size={24}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        }
        actions={
          <>
            <ThemeSwitchButton />
            <AlertsBellButton />
          </>
        }
      />
      <SessionExpiredBanner />
    </View>
  );
}
