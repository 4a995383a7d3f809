export interface ReminderWording {
  title: string;
  body: string;
}

/** Notifications that the phone shows by itself, with the app closed and no signal. */
export interface Reminders {
  /** Replaces those that are pending. Each instant is in milliseconds, by the phone's clock. */
  schedule(instants: number[], wording: ReminderWording): Promise<void>;
  cancelAll(): Promise<void>;
}
