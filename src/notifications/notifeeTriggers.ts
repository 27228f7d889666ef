import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  TriggerType,
  type Notification,
  type NotificationAndroid,
  type RepeatFrequency,
} from '@notifee/react-native';
import { colors } from '../theme/tokens';

export const SHARED_LOOK: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: colors.accent,
  pressAction: { id: 'default', launchActivity: 'default' },
};

/** notifee reads titles and bodies as HTML. */
export const asPlainText = (text: string): string =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

export async function exactAlarmsAllowed(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

const MOST_LOOKS = 500;

/**
 * notifee resolves before its store has changed. Each look is a round trip to
 * that store, so no timer is needed; timers stop in the background.
 */
async function untilStored(done: (ids: string[]) => boolean): Promise<void> {
  for (let look = 0; look < MOST_LOOKS; look += 1) {
    if (done(await notifee.getTriggerNotificationIds())) {
      return;
    }
  }
  throw new Error('notifee did not store the change');
}

export async function createTrigger(
  notification: Notification & { id: string },
  timestamp: number,
  repeatFrequency?: RepeatFrequency,
): Promise<void> {
  // An exact alarm that is not allowed is dropped without an error.
  const type = (await exactAlarmsAllowed())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    // The time may have come during the calls above; a past one is rejected.
    timestamp: Math.max(timestamp, Date.now() + 100),
    repeatFrequency,
    alarmManager: { type },
  });
  await untilStored(ids => ids.includes(notification.id));
}

/** Removes both the triggers and anything they have put in the shade. */
export async function cancelTriggers(cancelled: string[]): Promise<void> {
  // A delete that found nothing to delete can't be confirmed, and could land
  // after the next trigger with its id. Only stored ids are deleted.
  const stored = await notifee.getTriggerNotificationIds();
  const present = cancelled.filter(id => stored.includes(id));
  await notifee.cancelDisplayedNotifications(cancelled);
  if (present.length > 0) {
    await notifee.cancelTriggerNotifications(present);
    await untilStored(ids => !ids.some(id => present.includes(id)));
  }
}
