import { AppRegistry, AppState, NativeModules } from 'react-native';
import {
  createFakeForegroundWatcher,
  OWN_PACKAGE,
} from '../../src/native/standIns/fakeForegroundWatcher';
import { createNotifeeDouble } from './notifeeDouble';
import { zoneOf } from './zones';

/** quick-sqlite's JSI object: no `rows` when there are none, and odd parameters dropped. */
const quickSqlite = database => ({
  install() {
    global.__QuickSQLiteProxy = {
      open() {},
      close() {},
      execute(_, sql, params = []) {
        const kept = params.filter(
          value => value === null || typeof value !== 'object',
        );
        const rows = database.run(sql, kept);
        return rows.length
          ? { rows: { _array: rows, length: rows.length } }
          : {};
      },
    };
    return true;
  },
});

/** react-native-sound's module: a raw resource is found by its bare name. */
function sound() {
  const players = new Map();
  const double = {
    players,
    files: ['rain', 'pad', 'stream', 'bell'],
    setCategory: (category, mixes) =>
      Object.assign(double, { category, mixes }),
    prepare(file, key, _, done) {
      const found = double.files.includes(file);
      if (found) {
        players.set(key, { file, category: double.category, volume: 1 });
      }
      Promise.resolve().then(() =>
        found ? done(null, { duration: 132 }) : done({ code: -1 }, null),
      );
    },
    setLooping: (key, loops) => Object.assign(players.get(key), { loops }),
    setVolume: (key, volume) => Object.assign(players.get(key), { volume }),
    play: (key, end) =>
      Object.assign(players.get(key), { end, takesFocus: !double.mixes }),
    release: key => players.delete(key),
    addListener() {},
    removeListeners() {},
  };
  return double;
}

function phoneClock(zone) {
  let timeout;
  const double = {
    zone,
    utcOffsetMinutes: instant => zoneOf(double.zone)(instant),
    is24Hour: () => true,
    cancelWake: () => clearTimeout(timeout),
    wakeAt(instant) {
      double.cancelWake();
      timeout = setTimeout(() => double.wake(instant), instant - Date.now());
    },
    woke: handler => (double.wake = handler),
  };
  return double;
}

/** Doubles every native module. The libraries' own JavaScript runs as it is. */
export function doubleNativeModules({
  database,
  zone = 'Europe/London',
  ownModules = true,
}) {
  const changed = [];
  AppState.currentState = 'active';
  AppState.addEventListener = (_, handler) => {
    changed.push(handler);
    return { remove() {} };
  };
  const tasks = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((key, task) => tasks.set(key, task));
  jest
    .spyOn(AppRegistry, 'startHeadlessTask')
    .mockImplementation((_, key, data) => tasks.get(key)()(data));

  const watcher = createFakeForegroundWatcher(
    () => Date.now(),
    front => {
      AppState.currentState = front === OWN_PACKAGE ? 'active' : 'background';
      changed.forEach(handler => handler(AppState.currentState));
    },
  );
  const doubles = {
    watcher,
    notifee: createNotifeeDouble(),
    sound: sound(),
    clock: phoneClock(zone),
    keepAwake: {
      activate: () => (doubles.awake = true),
      deactivate: () => (doubles.awake = false),
    },
    runTask: key => AppRegistry.startHeadlessTask(1, key, {}),
  };
  delete global.__QuickSQLiteProxy;
  global.nativeCallSyncHook = () => {};
  Object.assign(NativeModules, {
    QuickSQLite: quickSqlite(database),
    NotifeeApiModule: doubles.notifee.native,
    RNSound: doubles.sound,
    KCKeepAwake: doubles.keepAwake,
    PhoneClock: ownModules ? doubles.clock : null,
    ForegroundWatcher: ownModules
      ? {
          ...watcher,
          arm: (packages, pass) =>
            watcher.arm(
              packages.map(({ packageName, unlockedFrom, unlockedUntil }) => ({
                packageName,
                unlock: { from: unlockedFrom, until: unlockedUntil },
              })),
              pass,
            ),
        }
      : null,
  });
  return doubles;
}
