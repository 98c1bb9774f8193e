import { act, renderHook } from '@testing-library/react-native';
import { t } from '../../src/i18n';
import { clockTime, dayInWords, joinList, longDay, timeAgo, useToday } from '../../src/utils';

const at = (wallClock) => new Date(wallClock).getTime();

it('fills blanks once, leaving braces and dollars in a value alone', () => {
  expect(t('common.list.two', { first: '{last} $&', last: 'Sam' })).toBe('{last} $& and Sam');
});

it('joins lists', () => {
  expect([[], ['Sam'], ['Sam', 'Lena'], ['Sam', 'Lena', 'Marco']].map(joinList)).toEqual([
    '',
    'Sam',
    'Sam and Lena',
    'Sam, Lena, and Marco',
  ]);
});

it('words days and times', () => {
  expect(longDay('2027-01-06')).toBe('Wednesday, January 6');
  expect(['00:05', '12:00', at('2027-01-06T20:04')].map(clockTime)).toEqual([
    '12:05 AM',
    '12:00 PM',
    '8:04 PM',
  ]);
  const days = ['2027-01-06', '2027-01-05', '2027-01-07', '2027-01-09', '2027-01-13', '2026-12-30'];
  expect(days.map((day) => dayInWords(day, '2027-01-06'))).toEqual([
    'Today',
    'Yesterday',
    'Tomorrow',
    'Saturday',
    'January 13',
    'December 30, 2026',
  ]);
});

it.each([
  ['2027-01-10T12:05', 'just now'],
  ['2027-01-10T11:59', '1 minute ago'],
  ['2027-01-10T11:58', '2 minutes ago'],
  ['2027-01-09T23:00', '13 hours ago'],
  ['2027-01-09T08:00', 'yesterday'],
  ['2027-01-08T23:00', '2 days ago'],
  ['2027-01-02T08:00', 'on January 2'],
])('at noon on January 10, %s was %s', (then, words) => {
  expect(timeAgo(at(then), at('2027-01-10T12:00'))).toBe(words);
});

it('moves to the next day at midnight', () => {
  jest.useFakeTimers({ now: at('2027-01-06T23:58:30') });
  const { result, unmount } = renderHook(useToday);
  act(() => jest.advanceTimersByTime(89_000));
  expect(result.current).toBe('2027-01-06');
  act(() => jest.advanceTimersByTime(1000));
  expect(result.current).toBe('2027-01-07');
  unmount();
  jest.useRealTimers();
});
