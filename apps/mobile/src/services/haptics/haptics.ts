export interface Haptics {
  tap(): void;
}
