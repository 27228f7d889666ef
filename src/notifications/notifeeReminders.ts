import notifee, {
  AndroidCategory,
  AndroidImportance,
  AuthorizationStatus,
  RepeatFrequency,
  type Notification,
} from '@notifee/react-native';
import { MINUTE_MS, SECOND_MS, type Clock } from '../calendar/clock';
import { nextOccurrence, type ClockTime } from '../calendar/times';
import { t } from '../i18n/translate';
import { MAX_TIMES_PER_DAY } from '../plan/plan';
import type { NotifeeEvents } from './notifeeEvents';
import {
  asPlainText,
  cancelTriggers,
  createTrigger,
  exactAlarmsAllowed,
  SHARED_LOOK,
} from './notifeeTriggers';
import type {
  NotificationPermission,
  ReminderPayload,
  ReminderScheduler,
} from './reminderScheduler';

const CHANNEL = 'reminders';

const SLOT_IDS = Array.from({ length: MAX_TIMES_PER_DAY }, (_, i) => i + 1);

/** Android may hold an inexact alarm back for up to an hour. */
const LATEST_MS = 60 * MINUTE_MS;

const idOf = (slotId: number): string => `reminder-${slotId}`;

const whenReminder =
  <Result>(handler: (payload: ReminderPayload) => Result) =>
  ({ data }: Notification): Result | undefined =>
    data?.source === 'reminder'
      ? handler({ source: 'reminder', time: String(data.time) })
      : undefined;

async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL))
    ? 'granted'
    : 'denied';
}

/** When the slot's reminder was due, if it is late and still to come. */
async function overdueSince(
  events: NotifeeEvents,
  clock: Clock,
  id: string,
  time: ClockTime,
): Promise<number | null> {
  const now = clock.now();
  const dueAt = nextOccurrence(time, now - LATEST_MS, clock.zone);
  if (dueAt > now) {
    return null;
  }
  const late = (await notifee.getTriggerNotifications()).some(
    ({ notification }) =>
      notification.id === id &&
      notification.data?.dueAt === String(dueAt) &&
      !events.wasDelivered(notification),
  );
  return late ? dueAt : null;
}

export const createNotifeeReminders = (
  events: NotifeeEvents,
  clock: Clock,
): ReminderScheduler => ({
  getPermission,
  async requestPermission() {
    await notifee.requestPermission();
    return getPermission();
  },
  hasExactAlarms: exactAlarmsAllowed,
  openPermissionSettings: () => notifee.openNotificationSettings(),
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),

  async scheduleDaily(slotId, time, title, body, payload) {
    if ((await getPermission()) === 'denied') {
      return 'denied';
    }
    await notifee.createChannel({
      id: CHANNEL,
      name: t('notifications.reminderChannel'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    // notifee repeats every 24 hours; each delivery sets the next by the calendar.
    const overdue = await overdueSince(events, clock, idOf(slotId), time);
    const dueAt = overdue ?? nextOccurrence(time, clock.now(), clock.zone);
    await createTrigger(
      {
        id: idOf(slotId),
        title: asPlainText(title),
        body: asPlainText(body),
        data: { ...payload, dueAt: String(dueAt) },
        android: {
          ...SHARED_LOOK,
          channelId: CHANNEL,
          category: AndroidCategory.REMINDER,
          // Android 7 has no channels.
          importance: AndroidImportance.HIGH,
          sound: 'default',
        },
      },
      // Replacing a late one with tomorrow's would lose it, so it comes now.
      overdue === null ? dueAt : clock.now() + 2 * SECOND_MS,
      RepeatFrequency.DAILY,
    );
    return 'granted';
  },

  async scheduledSlots() {
    const stored = await notifee.getTriggerNotificationIds();
    return SLOT_IDS.filter(slotId => stored.includes(idOf(slotId)));
  },
  cancelAll: () => cancelTriggers(SLOT_IDS.map(idOf)),
  onOpen: handler => events.onPress(whenReminder(handler)),
  onDelivered: handler => events.onDelivered(whenReminder(handler)),
});
