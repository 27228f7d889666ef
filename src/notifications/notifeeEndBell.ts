import notifee, {
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  type Notification,
} from '@notifee/react-native';
import { t } from '../i18n/translate';
import type { EndSignal } from '../prayer/prayer';
import { END_VIBRATION, type EndBell } from './endBell';
import type { NotifeeEvents } from './notifeeEvents';
import {
  cancelTriggers,
  createTrigger,
  exactAlarmsAllowed,
  SHARED_LOOK,
} from './notifeeTriggers';

const ID = 'prayer-end';

const BUZZ = {
  importance: AndroidImportance.HIGH,
  vibrationPattern: END_VIBRATION,
};

// A channel's sound can't change, so each signal has a channel of its own.
const ALERTS = {
  bell: { ...BUZZ, sound: 'bell' },
  vibration: BUZZ,
  silence: { importance: AndroidImportance.LOW },
} satisfies Record<EndSignal, object>;

export function createNotifeeEndBell(events: NotifeeEvents): EndBell {
  let waiting: (Notification & { id: string }) | null = null;

  events.onDelivered(({ id }) => {
    waiting = id === ID ? null : waiting;
  });

  const whenBell =
    (handler: () => void) =>
    ({ id }: Notification): void =>
      id === ID ? handler() : undefined;

  return {
    async schedule(at, signal) {
      const channelId = await notifee.createChannel({
        id: `${ID}-${signal}`,
        name: t(`notifications.endChannel.${signal}`),
        vibration: signal !== 'silence',
        ...ALERTS[signal],
      });
      waiting = {
        id: ID,
        title: t('notifications.endTitle'),
        body: t('notifications.endBody'),
        data: { dueAt: String(at) },
        android: {
          ...SHARED_LOOK,
          channelId,
          category: AndroidCategory.ALARM,
          onlyAlertOnce: true,
          // Android 7 has no channels, and by default plays its own sound.
          ...ALERTS[signal],
          defaults: [AndroidDefaults.LIGHTS],
        },
      };
      await createTrigger(waiting, at);
    },

    async hurry() {
      if (!(await exactAlarmsAllowed()) && waiting) {
        // If the trigger fires meanwhile, `onlyAlertOnce` keeps it to one sound.
        await notifee.displayNotification(waiting);
        await notifee.cancelTriggerNotification(ID);
      }
    },

    async cancel() {
      waiting = null;
      await cancelTriggers([ID]);
    },
    onDelivered: handler => events.onDelivered(whenBell(handler)),
    onOpen: handler => events.onPress(whenBell(handler)),
  };
}
