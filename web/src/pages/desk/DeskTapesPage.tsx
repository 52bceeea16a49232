import { AudioLines, FileUp, Play } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { type TapeSummary, useDeleteTapeMutation, useListTapesQuery } from 'src/api/generated';
import { formatPlaybackTime } from 'src/features/tapes/tapeText';
import { formatPortDateTime } from 'src/utils/portTime';
import { IconButton, LinkButton } from 'web/components/Button';
import { CursorPager, useCursorPaging } from 'web/components/CursorPager';
import { Dialog } from 'web/components/Dialog';
import { Page } from 'web/components/Page';
import { formatIdentity } from 'web/features/dispatch/boardIdentity';
import { ResourceTable } from 'web/features/resources/ResourceTable';
import { TapePlayer } from 'web/features/tapes/TapePlayer';

const getName = (tape: TapeSummary): string => formatIdentity(tape, 'tape');

export function DeskTapesPage(): ReactNode {
  const paging = useCursorPaging<string>();
  const pageQuery = useListTapesQuery({ cursor: paging.cursor });
  const [deleteTape] = useDeleteTapeMutation();
  const [playingTape, setPlayingTape] = useState<TapeSummary>();

  return (
    <Page
      title="Tapes"
      description="The early and final hotline recordings, with their transcripts."
      actions={
        <LinkButton variant="primary" icon={FileUp} to="/desk/tapes/new">
          Upload a tape
        </LinkButton>
      }
    >
      <ResourceTable
        noun="tape"
        icon={AudioLines}
        emptyMessage="Upload a recording with its transcript."
        query={pageQuery}
        selectRows={({ items }) => items}
        getKey={({ id }) => id}
        getName={getName}
        hasSearch={false}
        columns={[
          { header: 'Tape', getText: getName },
          { header: 'Length', getText: (tape) => formatPlaybackTime(tape.durationMs) },
          { header: 'Published', getText: (tape) => formatPortDateTime(tape.publishedAt) },
        ]}
        renderExtraActions={(tape) => (
          <>
            <LinkButton variant="plain" to={tape.id} aria-label={`Correct ${getName(tape)}`}>
              Correct
            </LinkButton>
            <IconButton
              icon={Play}
              label={`Play ${getName(tape)}`}
              onClick={() => setPlayingTape(tape)}
            />
          </>
        )}
        remove={{
          consequence: 'The recording and its transcript are deleted for good.',
          save: ({ id }) => deleteTape({ tapeId: id }),
        }}
      />
      <CursorPager paging={paging} nextCursor={pageQuery.currentData?.nextCursor} />
      {playingTape && (
        <Dialog title={getName(playingTape)} onClose={() => setPlayingTape(undefined)}>
          <TapePlayer tapeId={playingTape.id} />
        </Dialog>
      )}
    </Page>
  );
}
