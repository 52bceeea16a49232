import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { RefreshControl, type RefreshControlProps, StyleSheet } from 'react-native';

import { useTheme } from 'src/theme/theme';
import { spacing } from 'src/theme/tokens';

import { FormScrollView } from './FormScrollView';

/** Pull to refresh. The spinner shows until the returned promise settles. */
type RefreshHandler = () => unknown;

export function useRefreshControl(
  onRefresh: RefreshHandler | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refreshContent = (): void => {
    setIsRefreshing(true);
    void Promise.resolve(onRefresh()).finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}

interface ScrollContentProps {
  onRefresh?: RefreshHandler;
  children: ReactNode;
}

/** A screen's scrolling body, with the gutter and the usual gap between its children. */
export function ScrollContent({ onRefresh, children }: ScrollContentProps): ReactNode {
  return (
    <FormScrollView
      refreshControl={useRefreshControl(onRefresh)}
      contentStyle={[styles.content, styles.scrollContent]}
    >
      {children}
    </FormScrollView>
  );
}

export interface ListContentProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  ref?: Ref<FlashListRef<Item>>;
  onRefresh?: RefreshHandler;
  bottomPadding?: number;
}

/** A screen's body as a virtualised list. */
export function ListContent<Item>({
  onRefresh,
  bottomPadding = spacing.xl,
  ...listProps
}: ListContentProps<Item>): ReactNode {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={{ ...styles.content, paddingBottom: bottomPadding }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  scrollContent: { gap: spacing.md },
});
