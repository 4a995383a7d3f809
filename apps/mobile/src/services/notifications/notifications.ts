import type { Push } from '@mendalong/shared/contracts/pushes';

/** Android lets the user silence each channel, which its settings list by name. */
export interface NotificationChannel {
  id: 'alerts' | 'updates';
  name: string;
}

export interface Tap {
  /** A notification that the phone raised by itself, such as a reminder, has none. */
  push?: Push;
}

export interface Notifications {
  /** The phone prompts only while the user has not made up their mind. */
  askPermission(): Promise<void>;
  /** Whether a notification would really appear. `show` succeeds even where it would not. */
  canShow(channel: NotificationChannel): Promise<boolean>;
  show(push: Push, channel: NotificationChannel): Promise<void>;
  /** Takes down whatever has been shown. */
  clear(): Promise<void>;
  /** Also reports the tap that started the app. Returns a function that stops the listening. */
  onTap(listener: (tap: Tap) => void): () => void;
}
