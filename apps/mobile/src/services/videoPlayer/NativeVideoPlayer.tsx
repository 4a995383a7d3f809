import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { VideoPlayerProps } from './videoPlayer';

export function NativeVideoPlayer({ source, onTime, onError }: VideoPlayerProps): ReactElement {
  return (
    <Video
      source={source}
      controls
      resizeMode="contain"
      // The patient pressed Play, so spoken instructions should be heard on a silenced iPhone too.
      ignoreSilentSwitch="ignore"
      onProgress={({ currentTime }) => onTime(currentTime)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
