import { searchKey } from '../journal/searchKey';
import type { InstalledApp, ShieldedApp, UnlockPeriod } from './shieldRules';

interface KeyedApp {
  app: InstalledApp;
  key: string;
}

export interface AppListRow {
  app: InstalledApp;
  shielded: boolean;
  unlock: UnlockPeriod | null;
  /** Its place in its section. */
  first: boolean;
  last: boolean;
}

export const sortedByLabel = (apps: InstalledApp[]): KeyedApp[] =>
  apps
    .map(app => ({ app, key: searchKey(app.label) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)));

/** The apps whose label has the text, shielded ones first. */
export function appListRows(
  sorted: KeyedApp[],
  shielded: ShieldedApp[],
  text: string,
): AppListRow[] {
  const unlocks = new Map(shielded.map(app => [app.packageName, app.unlock]));
  const wanted = searchKey(text);
  const found = sorted.filter(({ key }) => key.includes(wanted));
  return [true, false].flatMap(section =>
    found
      .filter(({ app }) => unlocks.has(app.packageName) === section)
      .map(({ app }, index, apps) => ({
        app,
        shielded: section,
        unlock: unlocks.get(app.packageName) ?? null,
        first: index === 0,
        last: index === apps.length - 1,
      })),
  );
}

/** Shielded apps that are on the phone; all of them until it has been listed. */
export function stillInstalled(
  shielded: ShieldedApp[],
  installed: InstalledApp[] | null,
): ShieldedApp[] {
  const names = installed && new Set(installed.map(app => app.packageName));
  return shielded.filter(app => names?.has(app.packageName) ?? true);
}
