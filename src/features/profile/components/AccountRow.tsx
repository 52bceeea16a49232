import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { CardList } from 'src/components/Card';
import { ListRow } from 'src/components/ListRow';
import { IconTile } from 'src/components/Tile';
import { selectEmail } from 'src/features/auth/authSlice';
import { useAppSelector } from 'src/hooks/redux';
import { useIsNarrow } from 'src/hooks/useIsNarrow';
import { joinDetails } from 'src/utils/text';

import { selectProfile } from '../profileState';
import { formatWorkerClass } from '../workerClass';

/** Who is signed in, or for a guest the way to sign in. */
export function AccountRow(): ReactNode {
  const navigation = useNavigation();
  const email = useAppSelector(selectEmail);
  const { workerClass, workNumber, isEditor } = useAppSelector(selectProfile) ?? {};
  const classLabel = workerClass && formatWorkerClass(workerClass);
  // An address cannot wrap at a space, so on a narrow screen it takes the tile's room.
  const tile = !useIsNarrow() && <IconTile icon={UserRound} />;

  return (
    <CardList>
      {email ? (
        <ListRow
          leading={tile}
          title={joinDetails(classLabel, workNumber, isEditor && 'Editor') || 'Signed in'}
          subtitle={email}
        />
      ) : (
        <ListRow
          leading={tile}
          title="Sign in"
          subtitle="For boards, spins and your timebook"
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </CardList>
  );
}
