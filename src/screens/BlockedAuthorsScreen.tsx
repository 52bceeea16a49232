import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import { type Block, useListBlocksQuery } from 'src/api/generated';
import { ActionRow } from 'src/components/ActionRow';
import { CardList } from 'src/components/Card';
import { EmptyState } from 'src/components/EmptyState';
import { QueryBoundary, StaleBanner } from 'src/components/QueryBoundary';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Skeleton } from 'src/components/Skeleton';
import { AuthorTile } from 'src/features/community/components/AuthorTile';
import { useUnblockAuthorMutation } from 'src/features/moderation/blockEndpoints';
import { formatTimeAgo } from 'src/utils/portTime';

export function BlockedAuthorsScreen(): ReactNode {
  const blocksQuery = useListBlocksQuery();

  return (
    <Screen title="Blocked people">
      <ScrollContent onRefresh={blocksQuery.refetch}>
        <StaleBanner query={blocksQuery} subject="List" />
        <QueryBoundary query={blocksQuery} skeleton={<Skeleton rowCount={2} />}>
          {(blocks) =>
            blocks.length === 0 ? (
              <EmptyState
                icon={UserX}
                title="Nobody is blocked"
                message="To block someone, tap the flag on their post, reply or photo."
              />
            ) : (
              <CardList>
                {blocks.map((block) => (
                  <BlockRow key={block.id} block={block} />
                ))}
              </CardList>
            )
          }
        </QueryBoundary>
      </ScrollContent>
    </Screen>
  );
}

function BlockRow({ block }: { block: Block }): ReactNode {
  const [unblockAuthor] = useUnblockAuthorMutation();

  return (
    <ActionRow
      leading={<AuthorTile name={block.authorName} />}
      title={block.authorName}
      subtitle={`Blocked ${formatTimeAgo(block.createdAt)}`}
      action={{
        title: `Unblock ${block.authorName}?`,
        message: 'You will see their posts, replies and photos again.',
        confirmLabel: 'Unblock',
        successMessage: 'Unblocked',
        run: () => unblockAuthor({ blockId: block.id }).unwrap(),
      }}
    />
  );
}
