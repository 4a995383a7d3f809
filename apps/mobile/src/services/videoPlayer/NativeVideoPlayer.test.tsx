import { act, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

NativeModules.VideoManager = { seekCmd: jest.fn() };
const { NativeVideoPlayer } = jest.requireActual('./NativeVideoPlayer');

const source = { uri: 'https://care.test/knee.mp4', headers: { Authorization: 'Bearer token' } };
const ref = { current: null };
const events = {
  onLoad: jest.fn(),
  onTime: jest.fn(),
  onWaiting: jest.fn(),
  onInterrupted: jest.fn(),
};

// The library's own component runs, so these are the names that its native view uses.
const nativeView = () =>
  screen.UNSAFE_root.find(({ props }) => 'onVideoLoad' in props && 'src' in props, { deep: false });
const emit = (name, nativeEvent) => act(() => nativeView().props[name]({ nativeEvent }));

beforeEach(
  () => void render(<NativeVideoPlayer ref={ref} source={source} isPaused={false} {...events} />)
);

it('streams with the sign-in’s header', () => {
  expect(nativeView().props.src).toMatchObject({ uri: source.uri, isNetwork: true });
  expect(JSON.stringify(nativeView().props.src.requestHeaders)).toContain('Bearer token');
});

it('reports the length and the place in seconds', () => {
  emit('onVideoLoad', { duration: 92.5 });
  emit('onVideoProgress', { currentTime: 4.25 });

  expect(events.onLoad).toHaveBeenCalledWith(92.5);
  expect(events.onTime).toHaveBeenCalledWith(4.25);
});

it('reports a call, which each phone tells of in its own way', () => {
  if (Platform.OS === 'android') emit('onAudioFocusChanged', { hasAudioFocus: false });
  emit('onVideoPlaybackStateChanged', { isPlaying: false, isSeeking: false });

  expect(events.onInterrupted).toHaveBeenCalledTimes(1);
});

it('reports unplugged headphones', () => {
  emit('onVideoAudioBecomingNoisy', {});

  expect(events.onInterrupted).toHaveBeenCalledTimes(1);
});

it('takes the stop during a seek for no interruption', () => {
  ref.current.seek(30);

  emit('onVideoPlaybackStateChanged', { isPlaying: false, isSeeking: false });

  expect(events.onInterrupted).not.toHaveBeenCalled();
});
