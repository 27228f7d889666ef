import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';

type Listener = (notification: Notification) => void | Promise<void>;

export interface NotifeeEvents {
  onPress(listener: Listener): void;
  onDelivered(listener: Listener): void;
  wasDelivered(notification: Notification): boolean;
}

/** Names one firing: a slot's id stays the same from day to day. */
const firingOf = ({ id, data }: Notification): string => `${id} ${data?.dueAt}`;

/** notifee takes one background handler, so reminders and the bell share it. */
export function listenToNotifee(): NotifeeEvents {
  const pressed: Listener[] = [];
  const delivered: Listener[] = [];
  const seenTaps = new Set<string>();
  const seenDeliveries = new Set<string>();

  /** A tap that starts the app arrives as an event, as the launch, or both. */
  function press(notification: Notification): void {
    const tap = firingOf(notification);
    if (!seenTaps.has(tap)) {
      seenTaps.add(tap);
      pressed.forEach(listener => listener(notification));
    }
  }

  async function handle({ type, detail: { notification } }: Event) {
    if (notification && type === EventType.PRESS) {
      press(notification);
    } else if (notification && type === EventType.DELIVERED) {
      seenDeliveries.add(firingOf(notification));
      await Promise.all(delivered.map(listener => listener(notification)));
    }
  }

  notifee.onForegroundEvent(handle);
  notifee.onBackgroundEvent(handle);
  notifee
    .getInitialNotification()
    .then(initial => initial && press(initial.notification), console.warn);

  return {
    onPress: listener => pressed.push(listener),
    onDelivered: listener => delivered.push(listener),
    wasDelivered: notification => seenDeliveries.has(firingOf(notification)),
  };
}
