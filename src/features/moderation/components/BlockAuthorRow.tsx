import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import type { ContentReference } from 'src/api/generated';
import { ActionRow } from 'src/components/ActionRow';
import { IconTile } from 'src/components/Tile';

import { useBlockAuthorMutation } from '../blockEndpoints';

interface BlockAuthorRowProps {
  content: ContentReference;
  onBlocked: () => void;
}

export function BlockAuthorRow({ content, onBlocked }: BlockAuthorRowProps): ReactNode {
  const [blockAuthor] = useBlockAuthorMutation();

  return (
    <ActionRow
      leading={<IconTile icon={UserX} color="danger" />}
      title="Block this person"
      subtitle="Hide their posts, replies and photos"
      action={{
        title: 'Block this person?',
        message: 'They won’t be told. You can unblock them in Settings.',
        confirmLabel: 'Block',
        isDestructive: true,
        successMessage: 'Blocked. You won’t see what they share.',
        run: () => blockAuthor({ contentReference: content }).unwrap().then(onBlocked),
      }}
    />
  );
}
