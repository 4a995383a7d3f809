export interface Reminder {
  id: string;
  /** In milliseconds, by the phone's clock. */
  at: number;
  title: string;
  body: string;
  /** Android lets the user silence each channel, which its settings list by name. */
  channel: { id: 'reminders' | 'timed'; name: string };
}

/** Notifications that the phone shows by itself, with the app closed and no signal. */
export interface Reminders {
  /** How many may be pending at once. */
  limit: number;
  /** Includes those that an earlier run or an earlier release of the app left. */
  pendingIds(): Promise<string[]>;
  /** Replaces a pending one with the same id. Only ask for an exact one if `canBeExact`. */
  set(reminder: Reminder, isExact: boolean): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Without a permission, which Android 14 withholds at first, a reminder may come late. */
  canBeExact(): Promise<boolean>;
  /** The page of the phone's settings that grants that permission. */
  openExactSettings(): Promise<void>;
}
