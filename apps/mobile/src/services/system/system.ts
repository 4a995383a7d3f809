/** The operating system. Each `on…` returns a function that stops the listening. */
export interface System {
  /** Such as `es-MX`. */
  locale: string;
  /** How long the phone needs between closing one modal and opening the next. */
  modalGapMs: number;
  /** The phone's own clock, in milliseconds. It may be wrong. */
  now(): number;
  /** Milliseconds from an arbitrary start. Nobody can set it, but it may stop while the phone sleeps. */
  steadyNow(): number;
  /** Such as `Europe/Madrid`. From this call on, `Date` and any new formatter work in that zone. */
  refreshTimeZone(): string;
  /** False in the background, where mounted screens still render and nobody sees them. */
  isOnScreen(): boolean;
  onReturnToApp(listener: () => void): () => void;
  /** iOS only: the app switcher, a call or a prompt has come in front of the app, which still runs. */
  onInterruption(listener: () => void): () => void;
  /** The app has only a few seconds left, and its timers may already have stopped. */
  onLeaveApp(listener: () => void): () => void;
  /** Also reports the link that started the app. */
  onLink(listener: (url: string) => void): () => void;
  /** Rejects where no app on the phone can open it. */
  openUrl(url: string): Promise<void>;
  /** The app's own page in the phone's settings, where a refused permission can be granted. */
  openSettings(): Promise<void>;
}
