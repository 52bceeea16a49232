import { type ReactNode, useEffect, useRef } from 'react';

import type { Cue } from 'src/api/generated';
import { formatPlaybackTime } from 'src/features/tapes/tapeText';

interface TranscriptProps {
  cues: Cue[];
  currentIndex?: number;
  onSeek?: (positionMs: number) => void;
}

export function Transcript({ cues, currentIndex = -1, onSeek }: TranscriptProps): ReactNode {
  const listRef = useRef<HTMLOListElement>(null);

  useEffect(() => {
    // `scrollIntoView` would scroll the page too.
    const list = listRef.current;
    const line = list?.children[currentIndex];
    if (!list || !(line instanceof HTMLElement)) return;
    list.scrollTo({ top: line.offsetTop - list.clientHeight / 3, behavior: 'smooth' });
  }, [currentIndex]);

  if (cues.length === 0) return <p className="muted">This tape has no transcript.</p>;
  const Line = onSeek ? 'button' : 'div';

  return (
    <ol ref={listRef} className="transcript" aria-label="Transcript" tabIndex={0}>
      {cues.map(({ startMs, text }, index) => (
        <li key={index}>
          <Line aria-current={index === currentIndex} onClick={() => onSeek?.(startMs)}>
            <span className="caption">{formatPlaybackTime(startMs)}</span>
            {text}
          </Line>
        </li>
      ))}
    </ol>
  );
}
