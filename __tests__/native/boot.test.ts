import { readFileSync } from 'node:fs';
import { bootDevice, settle, usedDatabase } from '../support/device';
import { newDatabase } from '../support/sqlite';
import { A, MINUTE } from '../support/testPhone';

// Hermes has no plural rules, so the app must do without them.
delete Intl.PluralRules;

/** React is loaded afresh with the app, so its test library must be too. */
function show({ Root }) {
  const {
    act,
    fireEvent,
    render,
  } = require('@testing-library/react-native/pure');
  expect.extend(require('@testing-library/react-native/matchers'));
  const screen = render(require('react').createElement(Root));
  const wait = ms => act(() => settle(ms));
  async function tap(name, role = 'button') {
    fireEvent.press(screen.getByRole(role, { name }));
    await wait(0);
  }
  return { screen, fireEvent, wait, tap };
}

test('a fresh install goes from Welcome to a streak through every real adapter', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-06T12:00Z') });
  const database = newDatabase();
  const device = bootDevice({ database });
  const activity = readFileSync(
    'android/app/src/main/java/app/prayerroutine/MainActivity.kt',
    'utf8',
  );
  expect(activity).toContain(
    `getMainComponentName(): String = "${device.name}"`,
  );

  const { screen, fireEvent, wait, tap } = show(device);
  await tap('Get started');
  await tap('Fewer times');
  await tap('Firm', 'radio');
  await tap('Soft pad', 'radio');
  await tap('Save');
  await tap('Allow reminders');
  await tap('Skip');
  expect(device.notifee.pending()).toHaveLength(1);

  await tap('Pray now');
  await tap('Start');
  await wait(1000);
  expect(device.doubles.awake).toBe(true);
  expect([...device.sound.players.values()]).toMatchObject([
    {
      file: 'pad',
      category: 'Playback',
      loops: true,
      volume: 1,
      takesFocus: true,
    },
  ]);

  await wait(5 * MINUTE);
  const players = [...device.sound.players.values()];
  expect(players).toMatchObject([{ file: 'bell', takesFocus: false }]);
  expect(require('react-native').Vibration.vibrate).toHaveBeenCalledTimes(1);
  players[0].end(true);
  expect([device.sound.players.size, device.doubles.awake]).toEqual([0, false]);

  await tap('Amen');
  fireEvent.changeText(screen.getByTestId('journal-text'), 'Thanks');
  await tap('Save');
  expect(screen.getByTestId('streak')).toHaveTextContent('1');
  expect(screen.getByText('day')).toBeVisible();
  expect(database.run('SELECT body FROM journal_entry')).toEqual([
    { body: 'Thanks' },
  ]);
});

test('a cold start from the shield draws the interstitial first', async () => {
  const database = usedDatabase({}, app => app.shield(A));
  const device = bootDevice({ database }, ({ watcher }) => {
    watcher.setService('running');
    watcher.arm([{ ...A, unlock: null }], null);
    watcher.bringToFront(A.packageName);
  });
  const { screen, wait } = show(device);
  expect(screen.getByText('Pause to pray first')).toBeVisible();
  expect(screen.queryByText('Pray now')).toBeNull();
  await wait(0);
});

test('without our native modules or a sound file the app still runs', async () => {
  const database = usedDatabase({ plan: { ambientSound: 'rain' } });
  const device = bootDevice(
    { database, ownModules: false },
    ({ sound }) => (sound.files = []),
  );
  const { screen, wait, tap } = show(device);
  await tap('Settings', 'tab');
  await tap('Shielded apps');
  expect(screen.getByText('Shield inactive')).toBeVisible();
  await tap('Back');
  await tap('Home', 'tab');
  await tap('Pray now');
  await tap('Start');
  await wait(2000);
  expect(
    screen.getByTestId('countdown', { includeHiddenElements: true }),
  ).toHaveTextContent('04:58');
});
