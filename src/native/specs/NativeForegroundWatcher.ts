import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

type LaunchableApp = { packageName: string; label: string };
type PendingTrip = { packageName: string; timeUp: boolean };
type ArmedPackage = {
  packageName: string;
  unlockedFrom: number;
  unlockedUntil: number;
};

// A method with a result runs before the call returns. Those that change the
// tripwire have one, so that `pendingTrip` never sees an older state.
export interface Spec extends TurboModule {
  isEnabled(): boolean;
  isSwitchedOn(): boolean;
  openSettings(): void;
  openAppInfo(): void;
  listLaunchableApps(): Promise<LaunchableApp[]>;
  exemptPackages(): string[];
  loadIcon(packageName: string): Promise<string | null>;
  arm(packages: ArmedPackage[], pass: string | null): boolean;
  pendingTrip(): PendingTrip | null;
  dismissTrip(): boolean;
  returnToApp(packageName: string): boolean;
  goHome(): boolean;
  wasRaiseRefused(): boolean;
  forgetRaiseRefused(): boolean;
  readonly foregroundChanged: CodegenTypes.EventEmitter<string>;
  readonly serviceChanged: CodegenTypes.EventEmitter<boolean>;
}

export default TurboModuleRegistry.get<Spec>('ForegroundWatcher');
