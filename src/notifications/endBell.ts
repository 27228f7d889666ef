import type { EndSignal } from '../prayer/prayer';

export const END_VIBRATION = [100, 300, 200, 300];

/** The end of a prayer while the app is off screen. There is only ever one. */
export interface EndBell {
  /** Is delivered to `onDelivered` even if notifications are denied. */
  schedule(at: number, signal: EndSignal): Promise<void>;
  /** Rings now, if Android was free to hold the scheduled bell back. */
  hurry(): Promise<void>;
  cancel(): Promise<void>;
  onDelivered(handler: () => void): void;
  onOpen(handler: () => void): void;
}
