export interface AppWindow {
  isForeground(): boolean;
  onForegroundChange(handler: (foreground: boolean) => void): void;
  keepAwake(on: boolean): void;
  /** Alternating waits and buzzes, in milliseconds. */
  vibrate(pattern: number[]): void;
}
