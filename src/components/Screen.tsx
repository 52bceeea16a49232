import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from 'src/theme/theme';

import { Header } from './Header';
import { IconButton } from './IconButton';

/** What stands at the bottom of every stack screen that has no footer: the small tape player. */
export const ScreenAccessoryContext = createContext<ReactNode>(null);

interface ScreenProps {
  title: string;
  /** A form closes with a cross; any other screen has a back arrow. */
  isForm?: boolean;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a stack screen: header, safe areas and keyboard avoidance. Tabs have their own. */
export function Screen({ title, isForm, actions, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const accessory = useContext(ScreenAccessoryContext);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <Header
        title={title}
        actions={actions}
        leading={
          <IconButton
            icon={isForm ? X : ChevronLeft}
            label={isForm ? 'Close' : 'Back'}
            size={24}
            onPress={() => navigation.goBack()}
          />
        }
      />
      <View style={styles.content}>{children}</View>
      <View style={[Boolean(footer) && styles.footerBar, { paddingBottom: insets.bottom }]}>
        {footer ? <View style={styles.footer}>{footer}</View> : accessory}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
}));
