import type { ComponentType } from 'react';

export interface VideoSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface VideoPlayerProps {
  source: VideoSource;
  onTime: (seconds: number) => void;
  onError: () => void;
}

/** Fills its parent, and starts playing when it is mounted. */
export type VideoPlayer = ComponentType<VideoPlayerProps>;
