import { END_VIBRATION } from '../notifications/endBell';
import { endsAt, remainingSec } from '../prayer/timer';
import { inTurn, type Core } from './core';

/** The countdown is right without its bell, so a failure only means a retry. */
function changeBell(core: Core, change: () => Promise<void>): void {
  void inTurn(core, change, () => {
    core.bellAt = undefined;
  });
}

function setBell(core: Core, at: number | null): void {
  if (at !== core.bellAt) {
    core.bellAt = at;
    const { endSignal } = core.store.getState().preferences;
    changeBell(core, () =>
      at === null ? core.bell.cancel() : core.bell.schedule(at, endSignal),
    );
  }
}

function signalOnScreen(core: Core): void {
  const { endSignal } = core.store.getState().preferences;
  if (endSignal !== 'silence') {
    core.window.vibrate(END_VIBRATION);
  }
  if (endSignal === 'bell') {
    core.speaker.ringBell().catch(() => {});
  }
}

/**
 * Brings the screen lock, the sound and the bell in line with the prayer and
 * the time. The end is signalled by the app if it was on screen, and otherwise
 * by a notification that exists only off screen, so never by both.
 */
export function followPrayer(core: Core): void {
  const state = core.store.getState();
  const { prayer, foreground } = state;
  const timeUp =
    prayer !== null && remainingSec(prayer, core.clock.now()) === 0;
  const end = prayer && !state.interrupted && !timeUp ? endsAt(prayer) : null;

  const endedIn = timeUp ? core.countingIn : null;
  const place = foreground ? 'foreground' : 'background';
  core.countingIn = end === null ? null : place;

  core.store.setState({ timeUp });
  core.clock.wakeAt(end);
  core.window.keepAwake(end !== null && foreground);
  core.ambience.play(
    end !== null && state.soundOn ? state.sound : null,
    foreground,
  );

  if (endedIn === 'foreground') {
    signalOnScreen(core);
  }
  if (foreground) {
    setBell(core, null);
  } else if (end !== null) {
    setBell(core, end);
  } else if (endedIn === 'background') {
    changeBell(core, () => core.bell.hurry());
  }
}
