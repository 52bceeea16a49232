import CreditCard from 'lucide-react-native/icons/credit-card';
import Download from 'lucide-react-native/icons/download';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { Button } from 'src/components/Button';
import { Card, CardList } from 'src/components/Card';
import { ListRow } from 'src/components/ListRow';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Section } from 'src/components/SectionHeader';
import { Text } from 'src/components/Text';
import { IconTile } from 'src/components/Tile';
import { useConfirmedAction } from 'src/components/useConfirmedAction';
import { deleteAccount } from 'src/features/accountDeletion/deleteAccount';
import { selectEmail } from 'src/features/auth/authSlice';
import { RestoreBanner } from 'src/features/backup/components/RestoreBanner';
import { useCsvExport } from 'src/features/csv/useCsvExport';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { formatCount } from 'src/utils/text';

const DELETED_DATA = [
  { icon: NotebookPen, title: 'Your timebook', subtitle: 'On this phone and in the backup' },
  {
    icon: MessagesSquare,
    title: 'Your posts and photos',
    subtitle: 'Your replies too. Other people’s stay.',
  },
  {
    icon: UserRound,
    title: 'Your account',
    subtitle: 'Profile, watch list and passkeys. Every device is signed out.',
  },
  {
    icon: CreditCard,
    title: 'Your plan',
    subtitle: 'Cancel it in your app store too, or it renews',
  },
];

export function DeleteAccountScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const email = useAppSelector(selectEmail);
  const deletion = useConfirmedAction({
    title: 'Delete your account?',
    message: `Everything saved for ${email} is deleted for good. We can’t bring it back.`,
    confirmLabel: 'Delete for good',
    cancelLabel: 'Keep my account',
    isDestructive: true,
    successMessage: 'Your account is deleted',
    run: () => dispatch(deleteAccount()),
  });

  return (
    <Screen title="Delete account">
      <ScrollContent>
        <RestoreBanner />
        <ExportOffer />
        <Section title="What is deleted">
          <CardList>
            {DELETED_DATA.map(({ icon, ...texts }) => (
              <ListRow
                key={texts.title}
                leading={<IconTile icon={icon} color="danger" />}
                {...texts}
              />
            ))}
          </CardList>
          <Text variant="caption" color="textMuted">
            A timebook on another phone stays there until you remove the app from it.
          </Text>
        </Section>
        <Button
          variant="danger"
          icon={Trash}
          label="Delete my account"
          isLoading={deletion.isRunning}
          onPress={deletion.startAction}
        />
      </ScrollContent>
    </Screen>
  );
}

function ExportOffer(): ReactNode {
  const { exportCsv, isExporting, shiftCount } = useCsvExport();

  return (
    <Card>
      <Text role="heading" variant="row">
        First, keep your hours
      </Text>
      <Text color="textMuted">
        {shiftCount > 0
          ? `Save your ${formatCount(shiftCount, 'shift')} as a file that opens in any spreadsheet.`
          : 'There are no shifts on this phone to save.'}
      </Text>
      <Button
        variant="secondary"
        icon={Download}
        label="Export CSV"
        isDisabled={shiftCount === 0}
        isLoading={isExporting}
        onPress={exportCsv}
      />
    </Card>
  );
}
