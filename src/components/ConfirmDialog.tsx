import { createContext, type ReactNode, useCallback, useContext, useState } from 'react';
import { Keyboard, Modal, ScrollView } from 'react-native';

import { createStylesHook } from 'src/theme/theme';

import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that shows the dialog and resolves to whether the user confirmed. */
export function useConfirm(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmContext);
  if (!requestConfirmation) throw new Error('useConfirm requires a ConfirmProvider ancestor');
  return requestConfirmation;
}

interface OpenDialog extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>((confirmation) => {
    // The keyboard could cover the buttons, and the first tap would only dismiss it.
    Keyboard.dismiss();
    return new Promise((resolve) => setDialog({ ...confirmation, resolve }));
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    setDialog(null);
    dialog?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {dialog && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          animationType="fade"
          onRequestClose={() => closeDialog(false)}
        >
          <ScrollView style={styles.backdrop} contentContainerStyle={styles.content}>
            <Card role="alertdialog" style={styles.dialog}>
              <Text role="heading" variant="title">
                {dialog.title}
              </Text>
              <Text color="textMuted" style={styles.message}>
                {dialog.message}
              </Text>
              <Button
                variant={dialog.isDestructive ? 'danger' : 'primary'}
                label={dialog.confirmLabel}
                onPress={() => closeDialog(true)}
              />
              <Button
                variant="outline"
                label={dialog.cancelLabel ?? 'Cancel'}
                onPress={() => closeDialog(false)}
              />
            </Card>
          </ScrollView>
        </Modal>
      )}
    </ConfirmContext>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  dialog: { padding: spacing.xl, borderRadius: radius.sheet },
  message: { marginBottom: spacing.md },
}));
