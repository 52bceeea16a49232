import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { api } from 'src/api/generated';
import { IconButton } from 'src/components/IconButton';
import { Text } from 'src/components/Text';
import { selectIsSignedIn } from 'src/features/auth/authSlice';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';
import { useAppSelector } from 'src/hooks/redux';
import { useNow } from 'src/hooks/useNow';
import { createStylesHook } from 'src/theme/theme';

import { isNoticeUnread, selectReadNoticeIds } from '../readNotices';

const MAX_SHOWN_COUNT = 9;

export function AlertsBellButton(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const nowMs = useNow(60_000);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const readIds = useAppSelector(selectReadNoticeIds);
  const { currentData: alerts = [] } = useCachedQuery(api.endpoints.listAlerts, undefined, {
    skip: !isSignedIn,
  });
  const unreadCount = alerts.filter((alert) => isNoticeUnread(alert, readIds, nowMs)).length;

  return (
    <View>
      <IconButton
        icon={Bell}
        label={unreadCount > 0 ? `Alerts, ${unreadCount} unread` : 'Alerts'}
        onPress={() => navigation.navigate('Alerts')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="small" color="onAccentFill" maxFontSizeMultiplier={1.2} isTabular>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius }) => ({
  badge: {
    position: 'absolute',
    top: 2,
    right: 1,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colors.background,
    backgroundColor: colors.accentFill,
    pointerEvents: 'none',
  },
}));
