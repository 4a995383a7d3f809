import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env';

/**
 * Puts a test file's phones in Tokyo, and `flyTo(zone)` moves them on. A test cannot do so itself: it
 * has only a copy of `process.env`.
 */
export default class TokyoEnvironment extends ReactNativeEnvironment {
  private readonly homeZone = process.env.TZ;

  async setup(): Promise<void> {
    await super.setup();
    process.env.TZ = 'Asia/Tokyo';
    this.global.flyTo = (zone: string) => (process.env.TZ = zone);
  }

  async teardown(): Promise<void> {
    process.env.TZ = this.homeZone;
    await super.teardown();
  }
}
