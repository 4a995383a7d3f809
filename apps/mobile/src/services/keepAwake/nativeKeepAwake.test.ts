import { setImmediate } from 'node:timers/promises';
import { nativeKeepAwake } from './nativeKeepAwake';

const mockPhone = { hasWindow: true, isAwake: false, tags: new Set() };

// As the library's Android manager does. iOS differs only in never lacking a window.
jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync(tag) {
    if (!mockPhone.hasWindow) throw new Error('The current activity is no longer available');
    if (mockPhone.tags.size === 0) mockPhone.isAwake = true;
    mockPhone.tags.add(tag);
  },
  async deactivateKeepAwake(tag) {
    if (!mockPhone.hasWindow) throw new Error('The current activity is no longer available');
    mockPhone.tags.delete(tag);
    if (mockPhone.tags.size === 0) mockPhone.isAwake = false;
  },
}));

beforeEach(
  () => void Object.assign(mockPhone, { hasWindow: true, isAwake: false, tags: new Set() })
);

it('keeps the screen on until the last hold is released', () => {
  nativeKeepAwake.hold('first');
  nativeKeepAwake.hold('second');

  nativeKeepAwake.release('first');
  expect(mockPhone.isAwake).toBe(true);

  nativeKeepAwake.release('second');
  expect(mockPhone.isAwake).toBe(false);
});

it('keeps a new window on, after a hold that ended with no window', async () => {
  nativeKeepAwake.hold('first');
  Object.assign(mockPhone, { hasWindow: false, isAwake: false });
  nativeKeepAwake.release('first');
  await setImmediate();
  mockPhone.hasWindow = true;

  nativeKeepAwake.hold('second');

  expect(mockPhone.isAwake).toBe(true);
});
