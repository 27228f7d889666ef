import { toIso } from '../../calendar/clock';
import type { LocalDate } from '../../calendar/dates';
import type { Prayer, PrayerRecord, PrayerStatus } from '../../prayer/prayer';
import { elapsedSec } from '../../prayer/timer';
import type { Connection } from '../connection';

export type NewPrayer = Omit<
  Prayer,
  'id' | 'addedSec' | 'pausedMs' | 'pausedAt'
>;

export interface SessionQueries {
  running(): Prayer | null;
  begin(prayer: NewPrayer): Prayer;
  /** Stores the timer's state, and ends the prayer unless it is in progress. */
  update(prayer: Prayer, status: PrayerStatus, now: number): void;
  /** Abandons the running prayer with the elapsed time last stored. */
  abandonRunning(now: number): void;
  on(date: LocalDate): PrayerRecord[];
}

type PrayerRow = Omit<Prayer, 'startedAt' | 'pausedAt'> & {
  startedAt: string;
  pausedAt: string | null;
};
type RecordRow = Omit<PrayerRecord, 'startedAt'> & { startedAt: string };

export const sessionQueries = ({ query }: Connection): SessionQueries => ({
  running() {
    const [row] = query<PrayerRow>(
      `SELECT id, started_at AS startedAt, local_date AS localDate,
         prayer_type AS prayerType, strictness, source,
         shielded_package AS shieldedPackage, planned_duration_sec AS plannedSec,
         added_sec AS addedSec, paused_ms AS pausedMs, paused_at AS pausedAt
       FROM prayer_session WHERE status = 'in_progress'`,
    );
    return row
      ? {
          ...row,
          startedAt: Date.parse(row.startedAt),
          pausedAt: row.pausedAt === null ? null : Date.parse(row.pausedAt),
        }
      : null;
  },

  begin(prayer) {
    const [row] = query<{ id: number }>(
      `INSERT INTO prayer_session (started_at, local_date, planned_duration_sec,
         prayer_type, strictness, source, shielded_package, status)
       VALUES (?, ?, ?, ?, ?, ?, ?, 'in_progress') RETURNING id`,
      [
        toIso(prayer.startedAt),
        prayer.localDate,
        prayer.plannedSec,
        prayer.prayerType,
        prayer.strictness,
        prayer.source,
        prayer.shieldedPackage,
      ],
    );
    return { ...prayer, id: row!.id, addedSec: 0, pausedMs: 0, pausedAt: null };
  },

  update(prayer, status, now) {
    query(
      `UPDATE prayer_session SET status = ?, ended_at = ?, elapsed_sec = ?,
         added_sec = ?, paused_ms = ?, paused_at = ?
       WHERE id = ?`,
      [
        status,
        status === 'in_progress' ? null : toIso(now),
        elapsedSec(prayer, now),
        prayer.addedSec,
        prayer.pausedMs,
        prayer.pausedAt === null ? null : toIso(prayer.pausedAt),
        prayer.id,
      ],
    );
  },

  abandonRunning(now) {
    query(
      `UPDATE prayer_session SET status = 'abandoned', ended_at = ?
       WHERE status = 'in_progress'`,
      [toIso(now)],
    );
  },

  on: date =>
    query<RecordRow>(
      `SELECT id, started_at AS startedAt, prayer_type AS prayerType, source,
         label AS appLabel, status, planned_duration_sec AS plannedSec,
         elapsed_sec AS elapsedSec
       FROM prayer_session
       LEFT JOIN shielded_app ON package_name = shielded_package
       WHERE local_date = ? ORDER BY id`,
      [date],
    ).map(row => ({ ...row, startedAt: Date.parse(row.startedAt) })),
});
