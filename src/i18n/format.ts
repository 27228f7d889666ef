import moment from 'moment';
import { t } from './translate';

/** Writes an `HH:mm` key in the phone's style. */
export const timeLabel = (time: string, is24Hour: boolean): string =>
  is24Hour ? time : moment.utc(time, 'HH:mm').format('h:mm A');

const DATE_STYLES = {
  weekday: 'dddd',
  dayMonth: 'D MMMM',
  month: 'MMM',
  short: 'ddd D MMMM',
  full: 'D MMMM YYYY',
} as const;

/** Writes a `YYYY-MM-DD` key. */
export const dateLabel = (
  date: string,
  style: keyof typeof DATE_STYLES,
): string => moment.utc(date).format(DATE_STYLES[style]);

export function minutesLabel(total: number): string {
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (total <= 60) {
    return t('units.minutes', { minutes: total });
  }
  return minutes === 0
    ? t('units.hours', { hours })
    : t('units.hoursMinutes', { hours, minutes });
}

/** Time spent, rounded down: seconds under a minute, whole hours from ten. */
export function spentLabel(seconds: number): string {
  if (seconds > 0 && seconds < 60) {
    return t('units.seconds', { seconds });
  }
  const minutes = Math.floor(seconds / 60);
  return minutesLabel(minutes < 600 ? minutes : minutes - (minutes % 60));
}

export const percentLabel = (percent: number | null): string =>
  percent === null ? '—' : `${percent}%`;

/** A whole number with its thousands marked. */
export const countLabel = (count: number): string =>
  String(count).replace(/\B(?=(\d{3})+$)/g, ',');
