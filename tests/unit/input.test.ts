import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatsFor } from '@/locales/formats';
import { whereaboutsOf } from '@/rules/calendar/location';
import { hasVideoLink } from '@/rules/calendar/videoLinks';
import { minutesIn, taskForm } from '@/rules/forms';
import { nextWeekdayAt } from '@/rules/time';
import { at, openPhone } from './helpers';

process.env.TZ = 'Europe/Berlin';

test('minutes are read as people type them', () => {
  assert.deepEqual(['45', ' 45\n', '45 MIN', '45m', '045', '45.0', '４５'].map(minutesIn), Array(7).fill(45));
  assert.deepEqual(['1h', '1 h 15', '1 hour 15 minutes'].map(minutesIn), [60, 75, 75]);
  assert.deepEqual(['', 'soon', '-5', '4.5', '1e2', '1:30', '4 5', '0x10'].map(minutesIn), Array(8).fill(NaN));
});

test('a title has up to 80 characters as people count them', () => {
  const fits = (title) => taskForm(() => 0).isValidSync({ title, dueAt: 1, repeat: 'none', repeatDays: [] });
  assert.deepEqual(['👩‍👩‍👧'.repeat(80), `  ${'é'.repeat(80).normalize('NFD')}\n`].map(fits), [true, true]);
  assert.deepEqual(['👍'.repeat(81), 'x'.repeat(81), `e${'\u0301'.repeat(5000)}`, '\u200B '].map(fits), [
    false,
    false,
    false,
    false,
  ]);
});

test('a pasted address is searched as one clean line, and an oversized one not at all', async () => {
  const phone = await openPhone();
  await phone.planner.actions.searchAddress('  418  Alder Row,\r\n\tMarlow Falls\n');
  assert.equal((await phone.planner.actions.searchAddress('x'.repeat(201))).kind, 'tooLong');
  assert.deepEqual(
    phone.servers.sent.map(({ url }) => new URL(url).searchParams.get('q')),
    ['418 Alder Row, Marlow Falls'],
  );
});

test('huge calendar fields are read to the end of their limit without a match', () => {
  assert.equal(hasVideoLink('%25'.repeat(1e6), 'urldefense.'.repeat(1e5), '-'.repeat(1e6)), false);
  assert.equal(whereaboutsOf('a.'.repeat(250), []).kind, 'vague');
});

test('times and distances follow the phone’s settings', () => {
  const [metric, american] = [false, true].map((us) => formatsFor({ uses24h: !us, usesMiles: us }));
  assert.deepEqual([metric.time(at('00:05')), metric.distance(21.8)], ['00:05', '22 km']);
  assert.deepEqual([american.time(at('00:05')), american.distance(8)], ['12:05\u00A0AM', '5.0 mi']);
});

test('the next weekday after a Friday is Monday, at the same clock time across a clock change', () => {
  assert.equal(nextWeekdayAt(Date.parse('2027-03-26T09:00+01:00'), at('09:00')), Date.parse('2027-03-29T09:00+02:00'));
});
