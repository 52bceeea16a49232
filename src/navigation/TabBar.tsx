import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { Platform, View } from 'react-native';

import { Icon } from 'src/components/Icon';
import { ScreenAccessoryContext } from 'src/components/Screen';
import { Text } from 'src/components/Text';
import { Touchable } from 'src/components/Touchable';
import { createStylesHook } from 'src/theme/theme';

import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const accessory = useContext(ScreenAccessoryContext);

  return (
    <View>
      {accessory}
      <View
        // iOS has no trait for `tab` or `tablist`: it announces the children of a `tabbar` as tabs.
        accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
        collapsable={false}
        style={[styles.bar, { paddingBottom: insets.bottom }]}
      >
        {TABS.map(({ name, icon }, index) => {
          const isActive = index === state.index;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.iconBox, isActive && styles.activeIconBox]}>
                <Icon icon={icon} color={isActive ? 'onAccentFill' : 'textMuted'} />
              </View>
              <Text
                variant="small"
                color={isActive ? 'text' : 'textMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
                style={[styles.label, !isActive && styles.inactiveLabel]}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 3, paddingVertical: spacing.sm },
  iconBox: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  activeIconBox: { backgroundColor: colors.accentFill },
  label: { fontSize: 11 },
  inactiveLabel: { fontWeight: '500' },
}));
