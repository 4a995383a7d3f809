import { useRef, useState } from 'react';
import type { Seeker, VideoPlayerProps } from '#services/videoPlayer/videoPlayer.ts';

export interface Playhead {
  seconds: number;
  /** Zero until the video has loaded. */
  length: number;
  state: 'playing' | 'paused' | 'ended';
  isWaiting: boolean;
  playOrPause: () => void;
  skip: (seconds: number) => void;
  /** Call it before the player moves to another place on the screen, where it has to load again. */
  keepPlace: () => void;
  player: Omit<VideoPlayerProps, 'source' | 'onError'>;
}

/** Where a video has got to. It outlasts the player, which full screen replaces with another. */
export function usePlayhead(): Playhead {
  const seeker = useRef<Seeker>(null);
  const [seconds, setSeconds] = useState(0);
  const [length, setLength] = useState(0);
  const [state, setState] = useState<Playhead['state']>('playing');
  const [isLoaded, setLoaded] = useState(false);
  const [isBuffering, setBuffering] = useState(false);

  function goTo(target: number): void {
    setSeconds(target);
    seeker.current?.seek(target);
  }

  function playOrPause(): void {
    if (state === 'ended') goTo(0);
    setState(state === 'playing' ? 'paused' : 'playing');
  }

  function skip(by: number): void {
    if (state === 'ended' && by < 0) setState('paused');
    goTo(Math.min(Math.max(seconds + by, 0), length));
  }

  function onLoad(loadedLength: number): void {
    setLength(loadedLength);
    setLoaded(true);
    if (seconds > 0) goTo(seconds);
  }

  function onTime(reported: number): void {
    // A new player reports its start before it has been sent to the kept place.
    if (isLoaded) setSeconds(reported);
  }

  function onEnd(): void {
    setSeconds(length);
    setState('ended');
  }

  return {
    seconds,
    length,
    state,
    isWaiting: state === 'playing' && (!isLoaded || isBuffering),
    playOrPause,
    skip,
    keepPlace: () => setLoaded(false),
    player: {
      ref: seeker,
      isPaused: state !== 'playing',
      onLoad,
      onTime,
      onWaiting: setBuffering,
      onInterrupted: () => setState((current) => (current === 'playing' ? 'paused' : current)),
      onEnd,
    },
  };
}
