import { useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from 'src/components/Banner';
import { useAppSelector } from 'src/hooks/redux';
import { spacing } from 'src/theme/tokens';

import { selectIsSessionExpired } from '../authSlice';

export function SessionExpiredBanner(): ReactNode {
  const navigation = useNavigation();
  if (!useAppSelector(selectIsSessionExpired)) return null;

  return (
    <View style={styles.container}>
      <Banner
        icon={LockKeyhole}
        message="You were signed out. Your timebook is safe on this phone."
        action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
