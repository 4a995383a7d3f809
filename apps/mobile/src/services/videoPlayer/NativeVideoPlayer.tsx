import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import type { VideoPlayerProps } from './videoPlayer';

/**
 * The phones' own controls are left off. Each has a full-screen button that cannot be hidden, and
 * that opens a window of its own above the app's captions.
 */
export function NativeVideoPlayer({
  ref,
  source,
  isPaused,
  onLoad,
  onTime,
  onWaiting,
  onInterrupted,
  onEnd,
  onError,
}: VideoPlayerProps): ReactElement {
  const video = useRef<VideoRef>(null);
  // iOS stops to seek, and the library's own `isSeeking` may be false again by the time it says so.
  const isSeeking = useRef(false);

  useImperativeHandle(
    ref,
    () => ({
      seek(seconds) {
        isSeeking.current = true;
        video.current?.seek(seconds);
      },
    }),
    []
  );

  /** iOS reports a call only as a stop of its player. Android also reports one while it buffers. */
  function noteStop(): void {
    if (Platform.OS === 'ios' && !isPaused && !isSeeking.current) onInterrupted();
  }

  return (
    <Video
      ref={video}
      source={source}
      paused={isPaused}
      resizeMode="contain"
      // The patient pressed Play, so spoken instructions should be heard on a silenced iPhone too.
      ignoreSilentSwitch="ignore"
      onLoad={({ duration }) => onLoad(duration)}
      onProgress={({ currentTime }) => onTime(currentTime)}
      onBuffer={({ isBuffering }) => onWaiting(isBuffering)}
      onAudioBecomingNoisy={onInterrupted}
      onAudioFocusChanged={({ hasAudioFocus }) => hasAudioFocus || onInterrupted()}
      onSeek={() => (isSeeking.current = false)}
      onPlaybackStateChanged={({ isPlaying }) => isPlaying || noteStop()}
      onEnd={onEnd}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
