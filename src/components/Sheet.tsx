import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from 'src/theme/theme';

import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface SheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  /** Stays above the scrolling content, as a search field should. */
  header?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet. iOS shows one modal at a time, so close it before opening another. */
export function Sheet({ title, isVisible, onClose, header, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A modal would stay over a screen that a 401 or a tapped notification opens.
  const isFocused = useIsFocused();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isVisible && isFocused}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.backdrop}
      >
        <Pressable
          accessible={false}
          // A pressable is focusable on Android, where TalkBack would stop on it and say nothing.
          importantForAccessibility="no"
          onPress={onClose}
          style={{ flexGrow: 1, minHeight: insets.top + 24 }}
        />
        <View
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <Row style={styles.titleRow}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Row>
          {header ? <View style={styles.header}>{header}</View> : null}
          <FormScrollView contentStyle={styles.content}>{children}</FormScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  titleRow: { padding: spacing.sm, paddingLeft: spacing.gutter },
  title: { flex: 1 },
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: 0 },
}));
