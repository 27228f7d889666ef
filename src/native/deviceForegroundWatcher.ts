import type { ForegroundWatcher } from './foregroundWatcher';
import native from './specs/NativeForegroundWatcher';

/** Without the native module it behaves as a service that is off. */
export const deviceForegroundWatcher: ForegroundWatcher = {
  isEnabled: () => native?.isEnabled() ?? false,
  isSwitchedOn: () => native?.isSwitchedOn() ?? false,
  openSettings: () => native?.openSettings(),
  openAppInfo: () => native?.openAppInfo(),
  listLaunchableApps: async () => native?.listLaunchableApps() ?? [],
  exemptPackages: () => native?.exemptPackages() ?? [],
  loadIcon: async packageName => native?.loadIcon(packageName) ?? null,
  arm: (apps, pass) =>
    native?.arm(
      apps.map(({ packageName, unlock }) => ({
        packageName,
        unlockedFrom: unlock?.from ?? 0,
        unlockedUntil: unlock?.until ?? 0,
      })),
      pass,
    ),
  pendingTrip: () => native?.pendingTrip() ?? null,
  dismissTrip: () => native?.dismissTrip(),
  returnToApp: packageName => native?.returnToApp(packageName),
  goHome: () => native?.goHome(),
  wasRaiseRefused: () => native?.wasRaiseRefused() ?? false,
  forgetRaiseRefused: () => native?.forgetRaiseRefused(),
  foregroundChanged: handler => native?.foregroundChanged(handler),
  serviceChanged: handler => native?.serviceChanged(handler),
};
