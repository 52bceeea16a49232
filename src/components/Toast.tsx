import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { getErrorMessage } from 'src/services/apiError';
import { createStylesHook } from 'src/theme/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface ToastContent {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({ type: 'message', visibilityTime: content.durationMs ?? 3500, props: content });
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), isError: true, durationMs: 6000 });
}

function ToastMessage({ message, isError, action }: ToastContent): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.toast}>
      <Icon icon={isError ? CircleAlert : CircleCheck} color={isError ? 'danger' : 'success'} />
      <Text variant="bodyStrong" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="plain"
          isCompact
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

// The library renders a `success` toast off screen until the first call.
const toastConfig: ToastConfig = {
  success: () => null,
  message: ({ props }) => <ToastMessage {...props} />,
};

/** Clears the tab bar, a form's footer and the floating button. */
const TOAST_BOTTOM_OFFSET = 152;
/** Clears a form's footer, which stands on the open keyboard. */
const FOOTER_CLEARANCE = 84;

function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return height;
}

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard on iOS only, but an edge-to-edge Android window keeps its size too.
  const keyboardOffset = useKeyboardHeight() + FOOTER_CLEARANCE;
  return (
    <Toast
      config={toastConfig}
      position="bottom"
      bottomOffset={insets.bottom + Math.max(TOAST_BOTTOM_OFFSET, keyboardOffset)}
    />
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  message: { flex: 1, paddingVertical: 14 },
}));
