import type { ClockTime } from '../calendar/times';

export type NotificationPermission = 'granted' | 'denied';

export interface ReminderPayload {
  source: 'reminder';
  time: ClockTime;
}

export interface ReminderScheduler {
  requestPermission(): Promise<NotificationPermission>;
  getPermission(): Promise<NotificationPermission>;
  /** Without them, Android may deliver a reminder late. */
  hasExactAlarms(): Promise<boolean>;
  openPermissionSettings(): Promise<void>;
  openAlarmSettings(): Promise<void>;
  /** Replaces the slot's reminder. If permission is denied, schedules nothing. */
  scheduleDaily(
    slotId: number,
    time: ClockTime,
    title: string,
    body: string,
    payload: ReminderPayload,
  ): Promise<NotificationPermission>;
  scheduledSlots(): Promise<number[]>;
  /** Leaves the end bell alone. Safe to follow at once with `scheduleDaily`. */
  cancelAll(): Promise<void>;
  /** Called once for each tap. */
  onOpen(handler: (payload: ReminderPayload) => void): void;
  onDelivered(handler: (payload: ReminderPayload) => Promise<void>): void;
}
