import { NativeModules, Platform } from 'react-native';

const reset = jest.fn();
NativeModules.TimeZoneCache = { reset };
const { nativeSystem } = jest.requireActual('./nativeSystem');

it('makes Hermes forget its time zone, and names the phone’s', () => {
  expect(nativeSystem.refreshTimeZone()).toBe('America/New_York');
  expect(reset).toHaveBeenCalledTimes(1);
});

it('leaves a gap between modals only on iOS', () => {
  expect(nativeSystem.modalGapMs > 0).toBe(Platform.OS === 'ios');
});
