import type { Draft } from '../journal/entry';
import type { LoopName } from '../native/speaker';
import type { NotificationPermission } from '../notifications/reminderScheduler';
import type { Plan, Strictness } from '../plan/plan';
import type { Prayer } from '../prayer/prayer';
import type {
  InstalledApp,
  ServiceState,
  ShieldedApp,
  Trip,
} from '../shield/shieldRules';
import type { StorageFault } from '../storage/database';
import type { Preferences } from '../storage/queries/preferences';

/** The ready screen. Nothing about it is stored. */
export interface Invitation {
  source: 'manual' | 'reminder';
  minutes: number;
}

export interface JournalPrompt {
  sessionId: number | null;
  /** Apps whose window restarts when the prompt is done. */
  unlock: { packages: string[]; strictness: Strictness } | null;
}

export type Toast = 'saveFailed' | 'remindersFailed';

/** What is loaded from storage, or lasts only as long as that data. */
export interface UserState {
  plan: Plan | null;
  preferences: Preferences;
  drafts: Draft[];
  shielded: ShieldedApp[];
  pass: string | null;
  trip: Trip | null;
  invitation: Invitation | null;
  prayer: Prayer | null;
  /** The prayer was found after a relaunch, and waits for Resume or Leave. */
  interrupted: boolean;
  timeUp: boolean;
  sound: LoopName;
  soundOn: boolean;
  showBellLimit: boolean;
  prompt: JournalPrompt | null;
}

export interface State extends UserState {
  /** Why storage could not be opened. */
  fault: StorageFault | null;
  /** Rises when stored data or the clock changes, so that screens read again. */
  revision: number;
  /** Rises when something outside the app asks for the timer or the shield. */
  summons: number;
  foreground: boolean;
  is24Hour: boolean;
  permission: NotificationPermission;
  exactAlarms: boolean;
  service: ServiceState;
  raiseRefused: boolean;
  /** Null until listed. Exempt apps are left out. */
  installed: InstalledApp[] | null;
  listingFailed: boolean;
  toast: { message: Toast } | null;
}

export const NO_USER_STATE: UserState = {
  plan: null,
  preferences: {
    onboardingDone: false,
    lastOpenedDate: null,
    endSignal: 'bell',
    bellLimitTold: false,
  },
  drafts: [],
  shielded: [],
  pass: null,
  trip: null,
  invitation: null,
  prayer: null,
  interrupted: false,
  timeUp: false,
  sound: 'rain',
  soundOn: false,
  showBellLimit: false,
  prompt: null,
};

export const FIRST_STATE: State = {
  ...NO_USER_STATE,
  fault: null,
  revision: 0,
  summons: 0,
  foreground: false,
  is24Hour: true,
  permission: 'granted',
  exactAlarms: true,
  service: 'off',
  raiseRefused: false,
  installed: null,
  listingFailed: false,
  toast: null,
};

export type Focus = 'Timer' | 'Interstitial' | 'JournalPrompt';

/** The one full-screen step that is in front of everything else, if any. */
export function focusOf(state: State): Focus | null {
  if (state.prayer) {
    return 'Timer';
  }
  if (state.trip) {
    return 'Interstitial';
  }
  if (state.invitation) {
    return 'Timer';
  }
  return state.prompt ? 'JournalPrompt' : null;
}
