import notifee, {
  AndroidCategory,
  AndroidImportance,
  AuthorizationStatus,
  RepeatFrequency,
  type Notification,
} from '@notifee/react-native';
import type { Clock } from '../calendar/clock';
import { nextOccurrence } from '../calendar/times';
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
    const dueAt = nextOccurrence(time, clock.now(), clock.zone);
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
      dueAt,
      RepeatFrequency.DAILY,
    );
    return 'granted';
  },

  cancelAll: () =>
    cancelTriggers(
      Array.from({ length: MAX_TIMES_PER_DAY }, (_, i) => idOf(i + 1)),
    ),
  onOpen: handler => events.onPress(whenReminder(handler)),
  onDelivered: handler => events.onDelivered(whenReminder(handler)),
});
