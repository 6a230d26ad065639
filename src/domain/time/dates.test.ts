import { datesIn, daysBetween, isDate, mondayOf, monthsIn, shiftDate, shiftTime } from './dates';
import { formatClock, formatMinutes, formatRange } from './format';

test.each([
    ['2027-01-03', '2026-12-28'],
    ['2027-01-04', '2027-01-04'],
    ['2027-03-14', '2027-03-08'],
])('the week of %s is named %s', (date, monday) => expect(mondayOf(date)).toBe(monday));

test.each([
    ['2028-02-29', true],
    ['2027-02-29', false],
    ['2027-1-6', false],
])('%s is a date: %s', (text, real) => expect(isDate(text)).toBe(real));

test('days are counted by the calendar', () => {
    expect(shiftDate('2027-03-13', 2)).toBe('2027-03-15');
    expect(daysBetween('2026-08-31', '2027-01-06')).toBe(128);
    expect(datesIn({ from: '2026-12-31', to: '2027-01-01' })).toEqual(['2026-12-31', '2027-01-01']);
    expect(monthsIn({ from: '2026-12-31', to: '2027-02-01' })).toEqual(['2026-12', '2027-01', '2027-02']);
});

test('a time never passes midnight', () => expect(shiftTime('23:30', 45)).toBe('23:59'));

test('dates and times read as people say them', () => {
    expect([formatClock('00:05', true), formatClock('13:30', true), formatClock('13:30', false)]).toEqual([
        '12:05 AM',
        '1:30 PM',
        '13:30',
    ]);
    expect([0, 40, 120, 90].map(formatMinutes)).toEqual(['0 min', '40 min', '2 h', '1 h 30 min']);
    expect(formatRange({ from: '2027-01-04', to: '2027-01-10' })).toBe('Jan 4 – 10, 2027');
    expect(formatRange({ from: '2026-12-28', to: '2027-01-03' })).toBe('Dec 28, 2026 – Jan 3, 2027');
});
