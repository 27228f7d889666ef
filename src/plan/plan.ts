import type { LocalDate } from '../calendar/dates';
import type { ClockTime } from '../calendar/times';

export const PRAYER_TYPES = [
  'gratitude',
  'petition',
  'intercession',
  'confession',
  'scripture',
  'open',
] as const;
export const STRICTNESS_LEVELS = ['gentle', 'firm', 'strict'] as const;
export const AMBIENT_SOUNDS = ['none', 'rain', 'pad', 'stream'] as const;

export type PrayerType = (typeof PRAYER_TYPES)[number];
export type Strictness = (typeof STRICTNESS_LEVELS)[number];
export type AmbientSound = (typeof AMBIENT_SOUNDS)[number];

export const MAX_TIMES_PER_DAY = 12;
export const MAX_MINUTES = 60;
export const SLOT_SPACING_MINUTES = 15;

export interface Slot {
  time: ClockTime;
  /** Null follows the plan's length. */
  minutes: number | null;
}

/** What the user chooses. Times per day is the number of slots. */
export interface PlanChoices {
  prayerType: PrayerType;
  minutes: number;
  /** Null follows the plan's length. */
  shieldMinutes: number | null;
  strictness: Strictness;
  ambientSound: AmbientSound;
  /** In time order, never empty. */
  slots: Slot[];
}

export interface Plan extends PlanChoices {
  remindersOn: boolean;
  createdOn: LocalDate;
}

export const FIRST_CHOICES: PlanChoices = {
  prayerType: 'gratitude',
  minutes: 5,
  shieldMinutes: null,
  strictness: 'gentle',
  ambientSound: 'none',
  slots: [
    { time: '07:00', minutes: null },
    { time: '21:00', minutes: null },
  ],
};
