import type { ComponentType, Ref } from 'react';

export interface VideoSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface Seeker {
  seek: (seconds: number) => void;
}

export interface VideoPlayerProps {
  ref: Ref<Seeker>;
  source: VideoSource;
  isPaused: boolean;
  /** It can seek from now on. */
  onLoad: (lengthInSeconds: number) => void;
  onTime: (seconds: number) => void;
  onWaiting: (isWaiting: boolean) => void;
  /** A call, another app or unplugged headphones took the sound away. */
  onInterrupted: () => void;
  onEnd: () => void;
  onError: () => void;
}

/** Only the picture, which fills its parent. The app draws the controls. */
export type VideoPlayer = ComponentType<VideoPlayerProps>;
