import { toIso } from '../../calendar/clock';
import type {
  InstalledApp,
  ShieldedApp,
  UnlockPeriod,
} from '../../shield/shieldRules';
import type { Connection } from '../connection';

export interface ShieldQueries {
  /** The apps whose switch is on. */
  apps(): ShieldedApp[];
  set(app: InstalledApp, enabled: boolean): void;
  grant(packageName: string, period: UnlockPeriod): void;
  revoke(packageName: string): void;
}

interface AppRow extends InstalledApp {
  grantedAt: string | null;
  expiresAt: string | null;
}

export const shieldQueries = ({ query }: Connection): ShieldQueries => ({
  apps: () =>
    query<AppRow>(
      `SELECT package_name AS packageName, label,
         granted_at AS grantedAt, expires_at AS expiresAt
       FROM shielded_app LEFT JOIN unlock_grant USING (package_name)
       WHERE enabled ORDER BY package_name`,
    ).map(({ packageName, label, grantedAt, expiresAt }) => ({
      packageName,
      label,
      unlock:
        grantedAt && expiresAt
          ? { from: Date.parse(grantedAt), until: Date.parse(expiresAt) }
          : null,
    })),

  set({ packageName, label }, enabled) {
    query(
      `INSERT INTO shielded_app (package_name, label, enabled) VALUES (?1, ?2, ?3)
       ON CONFLICT (package_name) DO UPDATE SET label = ?2, enabled = ?3`,
      [packageName, label, Number(enabled)],
    );
  },

  grant(packageName, { from, until }) {
    query(
      `INSERT OR REPLACE INTO unlock_grant (package_name, granted_at, expires_at)
       VALUES (?, ?, ?)`,
      [packageName, toIso(from), toIso(until)],
    );
  },

  revoke(packageName) {
    query('DELETE FROM unlock_grant WHERE package_name = ?', [packageName]);
  },
});
