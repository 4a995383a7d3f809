export interface Haptics {
  tap(): void;
  /** For finishing something, such as the day's tasks. */
  success(): void;
}
