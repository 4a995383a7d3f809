/** `refused` covers a cancelled prompt, a wrong face or passcode, and a prompt that could not open. */
export type OwnerCheck = 'confirmed' | 'refused' | 'noPasscode';

/** The phone's own lock, and its app switcher. */
export interface ScreenLock {
  hasPasscode(): Promise<boolean>;
  /** Asks for the phone's biometrics or passcode. Never rejects. */
  checkOwner(prompt: { title: string; cancelLabel: string }): Promise<OwnerCheck>;
  /** Keeps the app's content out of the app switcher. Returns a function that undoes it. */
  hideInSwitcher(): () => void;
}
