import {
  type DrawerContentComponentProps,
  DrawerContentScrollView,
} from '@react-navigation/drawer';
import { CommonActions } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ContactRound from 'lucide-react-native/icons/contact-round';
import Flag from 'lucide-react-native/icons/flag';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from 'src/components/Icon';
import { Logo } from 'src/components/Logo';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { Touchable } from 'src/components/Touchable';
import { AccountRow } from 'src/features/profile/components/AccountRow';
import { selectProfile } from 'src/features/profile/profileState';
import { useAppSelector } from 'src/hooks/redux';
import { spacing } from 'src/theme/tokens';

import { ExtraScreenContext } from './extraScreen';
import type { RootRoutes } from './routes';

interface MenuItem {
  route: keyof RootRoutes;
  label: string;
  icon: IconComponent;
  isForEditors?: boolean;
}

const MENU_ITEMS: MenuItem[] = [
  { route: 'Tapes', label: 'Tapes', icon: AudioLines },
  { route: 'Archive', label: 'Archive', icon: Archive },
  { route: 'Alerts', label: 'Alerts', icon: Bell },
  { route: 'Map', label: 'Map', icon: MapIcon },
  { route: 'Stats', label: 'Stats', icon: ChartColumn },
  { route: 'Payroll', label: 'Payroll calendar', icon: Wallet },
  { route: 'Rules', label: 'Rules', icon: BookOpen },
  { route: 'Contacts', label: 'Contacts', icon: ContactRound },
  { route: 'ReportQueue', label: 'Report queue', icon: Flag, isForEditors: true },
  { route: 'Settings', label: 'Settings', icon: Settings },
];

export function DrawerMenu({ navigation }: DrawerContentComponentProps): ReactNode {
  const extraScreen = useContext(ExtraScreenContext);
  const isEditor = useAppSelector(selectProfile)?.isEditor;
  const items = MENU_ITEMS.filter((item) => isEditor || !item.isForEditors);
  if (extraScreen) items.push({ route: 'Extra', ...extraScreen });

  return (
    <DrawerContentScrollView>
      <Column gap="md" style={styles.account}>
        <Row gap="md" style={styles.brand}>
          <Logo size={36} />
          <Text variant="title">Tideflats</Text>
        </Row>
        <AccountRow />
      </Column>
      {items.map(({ route, label, icon }) => (
        <Touchable
          key={route}
          style={styles.item}
          onPress={() => {
            navigation.closeDrawer();
            navigation.dispatch(CommonActions.navigate(route));
          }}
        >
          <Icon icon={icon} color="textMuted" />
          <Text variant="row" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </DrawerContentScrollView>
  );
}

const styles = StyleSheet.create({
  account: { paddingBottom: spacing.sm },
  brand: { padding: spacing.xs },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
  },
  label: { flex: 1 },
});
