import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import { CardList } from 'src/components/Card';
import { ListRow } from 'src/components/ListRow';
import { Section } from 'src/components/SectionHeader';
import { IconTile } from 'src/components/Tile';
import { DisplayNameRow } from 'src/features/community/components/DisplayNameRow';

export function AccountSettings(): ReactNode {
  const navigation = useNavigation();

  return (
    <Section title="Privacy and security">
      <CardList>
        <DisplayNameRow />
        <ListRow
          leading={<IconTile icon={KeyRound} />}
          title="Passkeys"
          subtitle="Sign in without waiting for a code"
          onPress={() => navigation.navigate('Passkeys')}
        />
        <ListRow
          leading={<IconTile icon={Smartphone} />}
          title="Signed-in devices"
          subtitle="Phones and browsers using your account"
          onPress={() => navigation.navigate('Devices')}
        />
        <ListRow
          leading={<IconTile icon={UserX} />}
          title="Blocked people"
          subtitle="Whose posts and photos you don’t see"
          onPress={() => navigation.navigate('BlockedAuthors')}
        />
        <ListRow
          leading={<IconTile icon={Trash} color="danger" />}
          title="Delete account"
          titleColor="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </CardList>
    </Section>
  );
}
