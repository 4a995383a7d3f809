import type { Push } from '@mendalong/shared/contracts/pushes';

/** Android lets the user silence each channel, which its settings list by name. */
export interface NotificationChannel {
  id: 'alerts' | 'updates' | 'attention' | 'stillOpen';
  name: string;
}

/** One that the app raises by itself. It takes the place of any with the same id. */
export interface LocalNotification {
  id: 'urgentUnsent' | 'signedOut';
  title: string;
  body: string;
  /** Android fixes the sound of a channel, so a silent one needs a channel of its own. */
  rings: boolean;
}

export interface Tap {
  /** A notification that the phone raised by itself, such as a reminder, has none. */
  push?: Push;
  isOnUrgentUnsent?: boolean;
}

export interface Notifications {
  /** The phone prompts only while the user has not made up their mind. */
  askPermission(): Promise<void>;
  /** Whether a notification would really appear. `show` succeeds even where it would not. */
  canShow(channel: NotificationChannel): Promise<boolean>;
  show(push: Push, channel: NotificationChannel): Promise<void>;
  showLocal(notification: LocalNotification, channel: NotificationChannel): Promise<void>;
  removeLocal(id: LocalNotification['id']): Promise<void>;
  /** Takes down whatever has been shown, but for `urgentUnsent`, which outlasts a sign-in. */
  clear(): Promise<void>;
  /** Also reports the tap that started the app. Returns a function that stops the listening. */
  onTap(listener: (tap: Tap) => void): () => void;
}
