export interface AudioTrack {
  url: string;
  /** Shown on the lock screen, as is `subtitle`. */
  title: string;
  subtitle: string;
  startMs: number;
  rate: number;
}

export interface AudioStatus {
  state: 'playing' | 'buffering' | 'paused' | 'finished' | 'failed';
  positionMs: number;
}

/** Plays one track at a time, in the background and with the screen locked too. */
export interface AudioPlayer {
  /** Replaces any other track. `onStatus` also reports changes made on the lock screen. */
  start(track: AudioTrack, onStatus: (status: AudioStatus) => void): void;
  resume(): void;
  pause(): void;
  seek(positionMs: number): void;
  setRate(rate: number): void;
  /** Releases the track and its lock screen controls. No status follows. */
  stop(): void;
}
