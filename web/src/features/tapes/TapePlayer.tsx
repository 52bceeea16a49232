import { RotateCcw, RotateCw } from 'lucide-react';
import { type ReactNode, useRef, useState } from 'react';

import { type Tape, useGetTapeQuery } from 'src/api/generated';
import { findCurrentCueIndex } from 'src/features/tapes/cues';
import { Banner } from 'web/components/Banner';
import { Button } from 'web/components/Button';
import { QueryBoundary } from 'web/components/QueryBoundary';
import { resolveMediaUrl } from 'web/utils/apiUrl';

import { Transcript } from './Transcript';

const SKIP_MS = 15_000;
const SPEEDS = [1, 1.25, 1.5, 2];

export function TapePlayer({ tapeId }: { tapeId: string }): ReactNode {
  const tapeQuery = useGetTapeQuery({ tapeId });

  return (
    <QueryBoundary query={tapeQuery}>
      {(tape) => (
        <LoadedPlayer
          key={`${tape.id} ${tape.durationMs}`}
          tape={tape}
          refetchTape={async () => (await tapeQuery.refetch()).data}
        />
      )}
    </QueryBoundary>
  );
}

interface LoadedPlayerProps {
  tape: Tape;
  refetchTape: () => Promise<Tape | undefined>;
}

function LoadedPlayer({ tape, refetchTape }: LoadedPlayerProps): ReactNode {
  const audioRef = useRef<HTMLAudioElement>(null);
  // Each refetch signs the URL anew, and a changed `src` would restart the playback.
  const [source, setSource] = useState({ url: tape.audioUrl, attempt: 0 });
  const [positionMs, setPositionMs] = useState(0);
  const [speed, setSpeed] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);

  function seekTo(targetMs: number): void {
    if (audioRef.current) audioRef.current.currentTime = Math.max(0, targetMs) / 1000;
  }

  function changeSpeed(): void {
    const nextSpeed = SPEEDS.find((candidate) => candidate > speed) ?? 1;
    if (audioRef.current) audioRef.current.playbackRate = nextSpeed;
  }

  async function reloadAudio(): Promise<void> {
    const { audioUrl } = (await refetchTape()) ?? tape;
    setSource({ url: audioUrl, attempt: source.attempt + 1 });
    setHasFailed(false);
    setSpeed(1);
  }

  return (
    <>
      <audio
        key={source.attempt}
        ref={audioRef}
        className="audio-player"
        aria-label="Recording"
        controls
        src={resolveMediaUrl(source.url)}
        onLoadedMetadata={() => seekTo(positionMs)}
        onTimeUpdate={({ currentTarget }) =>
          setPositionMs(Math.round(currentTarget.currentTime * 1000))
        }
        onRateChange={({ currentTarget }) => setSpeed(currentTarget.playbackRate)}
        onError={() => setHasFailed(true)}
      />
      {hasFailed && (
        <Banner tone="danger" onRetry={reloadAudio}>
          The recording didn’t load.
        </Banner>
      )}
      <div className="row">
        <Button
          icon={RotateCcw}
          aria-label="Back 15 s"
          onClick={() => seekTo(positionMs - SKIP_MS)}
        >
          15 s
        </Button>
        <Button
          icon={RotateCw}
          aria-label="Ahead 15 s"
          onClick={() => seekTo(positionMs + SKIP_MS)}
        >
          15 s
        </Button>
        <Button onClick={changeSpeed}>Speed {speed}×</Button>
      </div>
      <Transcript
        cues={tape.cues}
        currentIndex={findCurrentCueIndex(tape.cues, positionMs)}
        onSeek={seekTo}
      />
    </>
  );
}
