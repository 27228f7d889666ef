import type { LocalDate } from '../../calendar/dates';
import type { EndSignal } from '../../prayer/prayer';
import type { Connection } from '../connection';

export interface Preferences {
  onboardingDone: boolean;
  lastOpenedDate: LocalDate | null;
  endSignal: EndSignal;
  /** The user knows that the bell needs notifications when off screen. */
  bellLimitTold: boolean;
}

export interface PreferenceQueries {
  get(): Preferences;
  save(preferences: Preferences): void;
}

type Row = Pick<Preferences, 'lastOpenedDate' | 'endSignal'> &
  Record<'onboardingDone' | 'bellLimitTold', number>;

export const preferenceQueries = ({
  query,
}: Connection): PreferenceQueries => ({
  get() {
    const row = query<Row>(
      `SELECT onboarding_done AS onboardingDone, last_opened_date AS lastOpenedDate,
         end_signal AS endSignal, bell_limit_told AS bellLimitTold
       FROM app_state`,
    )[0]!;
    return {
      ...row,
      onboardingDone: row.onboardingDone === 1,
      bellLimitTold: row.bellLimitTold === 1,
    };
  },

  save({ onboardingDone, lastOpenedDate, endSignal, bellLimitTold }) {
    query(
      `UPDATE app_state SET onboarding_done = ?, last_opened_date = ?,
         end_signal = ?, bell_limit_told = ?`,
      [
        Number(onboardingDone),
        lastOpenedDate,
        endSignal,
        Number(bellLimitTold),
      ],
    );
  },
});
