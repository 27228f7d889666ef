import type { LocalDate } from '../calendar/dates';
import type { PrayerType, Strictness } from '../plan/plan';

export type PrayerSource = 'manual' | 'reminder' | 'shield';
export type PrayerStatus = 'in_progress' | 'completed' | 'abandoned';

export const END_SIGNALS = ['bell', 'vibration', 'silence'] as const;
export type EndSignal = (typeof END_SIGNALS)[number];

/** A prayer under way. Only the last three fields change after Start. */
export interface Prayer {
  id: number;
  startedAt: number;
  localDate: LocalDate;
  prayerType: PrayerType;
  strictness: Strictness;
  source: PrayerSource;
  shieldedPackage: string | null;
  plannedSec: number;
  addedSec: number;
  /** Wall time since Start that does not count: pauses and waiting at zero. */
  pausedMs: number;
  pausedAt: number | null;
}

/** A prayer as History lists it. */
export interface PrayerRecord {
  id: number;
  startedAt: number;
  prayerType: PrayerType;
  source: PrayerSource;
  appLabel: string | null;
  status: PrayerStatus;
  plannedSec: number;
  elapsedSec: number;
}
