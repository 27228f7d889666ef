import fc from 'fast-check';
import { timeOfMinute } from '../../src/calendar/times';
import { FIRST_CHOICES } from '../../src/plan/plan';
import {
  checkForm,
  formOf,
  withRow,
  withSuggestedTimes,
  withTimesPerDay,
} from '../../src/plan/planForm';
import { readMinutes } from '../../src/plan/typedNumbers';
import { slotsAt } from '../support/testPhone';

const formWith = (...times) =>
  formOf({ ...FIRST_CHOICES, slots: slotsAt(...times) });
const timesOf = form => form.rows.map(row => row.time);

test('the form opens with a plan that can be saved', () => {
  expect(checkForm(formOf(FIRST_CHOICES)).choices).toEqual({
    prayerType: 'gratitude',
    minutes: 5,
    shieldMinutes: null,
    strictness: 'gentle',
    ambientSound: 'none',
    slots: slotsAt('07:00', '21:00'),
  });
});

test.each([
  ['07:00 07:15', '07:00 07:15'],
  ['23:50 00:05', '00:05 23:50'],
  ['21:00 07:00', '07:00 21:00'],
  ['07:00', '07:00'],
])('%s is saved as %s', (given, stored) => {
  expect(checkForm(formWith(...given.split(' '))).choices.slots).toEqual(
    slotsAt(...stored.split(' ')),
  );
});

test.each([
  ['07:00 07:14', { kind: 'tooClose', first: '07:00', second: '07:14' }],
  ['23:55 00:05', { kind: 'tooClose', first: '23:55', second: '00:05' }],
  ['07:00 07:00', { kind: 'notUnique', count: 2 }],
])('%s is refused', (given, problem) => {
  expect(checkForm(formWith(...given.split(' ')))).toEqual({ problem });
});

test('raising the count adds empty rows and lowering it drops the last', () => {
  const three = withTimesPerDay(formWith('07:00', '21:00'), '3');
  expect(timesOf(three)).toEqual(['07:00', '21:00', null]);
  expect(checkForm(three).problem).toEqual({ kind: 'notUnique', count: 3 });
  const one = withTimesPerDay(three, '1');
  expect(timesOf(withTimesPerDay(one, '2'))).toEqual(['07:00', null]);
});

test('typing 12 does not lose rows at the 1', () => {
  const form = ['', '1', '12'].reduce(
    withTimesPerDay,
    formWith('07:00', '21:00'),
  );
  expect(timesOf(form).slice(0, 3)).toEqual(['07:00', '21:00', null]);
  expect(form.rows).toHaveLength(12);
});

test.each(['', '0', '13', '2.5'])('%j times a day is refused', text => {
  expect(checkForm(withTimesPerDay(formWith('07:00'), text)).problem).toEqual({
    kind: 'timesPerDay',
  });
});

test("a slot's or the shield's bad length is refused, not dropped", () => {
  const form = formWith('07:00');
  const problem = { kind: 'length' };
  expect(checkForm(withRow(form, 0, { minutes: '61' }))).toEqual({ problem });
  expect(checkForm({ ...form, shieldMinutes: '' })).toEqual({ problem });
});

test('suggested times keep the chosen ones and can always be saved', () => {
  const quarters = fc.uniqueArray(fc.nat(95), { minLength: 1, maxLength: 11 });
  fc.assert(
    fc.property(quarters, fc.nat(14), (chosen, offset) => {
      const times = chosen.map(quarter => timeOfMinute(quarter * 15 + offset));
      const form = withSuggestedTimes(
        withTimesPerDay(formWith(...times), '12'),
      );
      expect(checkForm(form).choices.slots).toHaveLength(12);
      expect(timesOf(form)).toEqual(expect.arrayContaining(times));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each(['7', ' 7 ', '07', '7 min', '7m', '7 Minutes', '٧', '۷', '७', '７'])(
  'the typed length %j is 7',
  text => expect(readMinutes(text)).toBe(7),
);

test.each(['', '0', '61', '2.5', '2,5', 'abc', '-7', '1e1', '7 h', '1 2'])(
  'the typed length %j is refused',
  text => expect(readMinutes(text)).toBeNull(),
);
