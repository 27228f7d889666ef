import type { InstalledApp, ShieldedApp, Trip } from '../shield/shieldRules';

/** The phone's side of the shield. */
export interface ForegroundWatcher {
  /** The accessibility service is running. */
  isEnabled(): boolean;
  /** It is on in system settings, whether or not it runs. */
  isSwitchedOn(): boolean;
  openSettings(): void;
  openAppInfo(): void;
  listLaunchableApps(): Promise<InstalledApp[]>;
  /** This app, the launchers, Settings, the dialer and the alarm clock. */
  exemptPackages(): string[];
  /** An image address, or null if the app has gone. */
  loadIcon(packageName: string): Promise<string | null>;
  /** Replaces what the tripwire watches for. */
  arm(apps: ShieldedApp[], pass: string | null): void;
  pendingTrip(): Trip | null;
  dismissTrip(): void;
  returnToApp(packageName: string): void;
  goHome(): void;
  /** The phone kept the shield from opening over another app. */
  wasRaiseRefused(): boolean;
  forgetRaiseRefused(): void;
  /** The name is empty when no app is in use, as with the screen off. */
  foregroundChanged(handler: (packageName: string) => void): void;
  serviceChanged(handler: () => void): void;
}
