import fc from 'fast-check';

import type { CalendarEntry, RotationConfig } from '../../types/calendar';
import { datesIn, shiftDate, weekdayOf } from '../time/dates';
import { readCalendarFile } from './file/read';
import { inferRotation } from './infer';
import { dayNumberOn, isInSession } from './rotation';
import { pickDate } from './selection';

const MONDAY = '2027-01-04';
const base: RotationConfig = {
    dayCount: 3,
    startDate: MONDAY,
    schoolWeekdays: [1, 2, 3, 4, 5],
    skippedDates: [],
};
const dates = datesIn({ from: MONDAY, to: '2027-01-12' });
const on = (date: string, dayNumber: number) => [{ date, dayNumber }];

test.each<[string, Partial<RotationConfig>, string]>([
    ['the plain count', {}, '12312--31'],
    ['a later first number', { startDayNumber: 3 }, '31231--23'],
    ['a start on a weekend', { startDate: '2027-01-09' }, '-------12'],
    ['an end', { endDate: '2027-01-06' }, '123------'],
    ['a skipped day', { skippedDates: ['2027-01-05'] }, '1-231--23'],
    ['a skipped weekend, listed twice', { skippedDates: ['2027-01-09', '2027-01-09'] }, '12312--31'],
    ['a lost day', { lostDates: ['2027-01-05'] }, '1-312--31'],
    ['a day with no number', { noCycleDates: ['2027-01-05'] }, '10231--23'],
    ['a make-up day', { extraDates: ['2027-01-09'] }, '123123-12'],
    ['a restart', { resets: on('2027-01-06', 1) }, '12123--12'],
    ['a restart on a weekend', { resets: on('2027-01-09', 2) }, '12312--23'],
    ['an override', { manualOverrides: on('2027-01-05', 3) }, '13312--31'],
    ['an override on a day off', { manualOverrides: on('2027-01-10', 1) }, '12312-131'],
    ['a four-day week', { schoolWeekdays: [1, 2, 4, 5] }, '12-31--23'],
])('%s', (_, changes, expected) => {
    const rotation = { ...base, ...changes };
    const shown = dates.map((date) => dayNumberOn(rotation, date) ?? (isInSession(rotation, date) ? 0 : '-'));
    expect(shown.join('')).toBe(expected);
});

const term = datesIn({ from: MONDAY, to: '2027-04-30' });
const someDates = (most: number) => fc.uniqueArray(fc.constantFrom(...term), { maxLength: most });
const rotations = fc.integer({ min: 2, max: 10 }).chain((dayCount) => {
    const dayNumber = fc.integer({ min: 1, max: dayCount });
    const numbered = fc.uniqueArray(fc.record({ date: fc.constantFrom(...term), dayNumber }), {
        maxLength: 3,
        selector: ({ date }) => date,
    });
    return fc.record({
        dayCount: fc.constant(dayCount),
        startDate: fc.constantFrom(...term.slice(0, 7)),
        startDayNumber: dayNumber,
        schoolWeekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 3 }),
        skippedDates: someDates(12),
        lostDates: someDates(4),
        noCycleDates: someDates(4),
        extraDates: someDates(4),
        resets: numbered,
        manualOverrides: numbered,
    });
});

test('the arithmetic agrees with walking the calendar a day at a time', () => {
    const agrees = fc.property(rotations, (rotation) => {
        let next = rotation.startDayNumber;
        const walked = term.map((date) => {
            const started = date >= rotation.startDate;
            if (started) next = rotation.resets.find((reset) => reset.date === date)?.dayNumber ?? next;
            const counts =
                started &&
                (rotation.schoolWeekdays.includes(weekdayOf(date)) || rotation.extraDates.includes(date)) &&
                ![...rotation.skippedDates, ...rotation.noCycleDates].includes(date);
            const number = counts && !rotation.lostDates.includes(date) ? next : null;
            if (counts) next = (next % rotation.dayCount) + 1;
            return rotation.manualOverrides.find((override) => override.date === date)?.dayNumber ?? number;
        });
        expect(term.map((date) => dayNumberOn(rotation, date))).toEqual(walked);
    });
    fc.assert(agrees, { seed: 1, numRuns: 200 });
});

const listOf = (rotation: RotationConfig): CalendarEntry[] =>
    term.flatMap((date) => {
        const dayNumber = dayNumberOn(rotation, date);
        return dayNumber ? [{ date, title: `Day ${dayNumber}`, kind: 'rotation', dayNumber }] : [];
    });

test('a rotation inferred from a list of days gives back that list', () => {
    const roundTrips = fc.property(rotations, (rotation) => {
        const entries = listOf(rotation);
        expect(listOf({ ...inferRotation(entries, new Set())!, endDate: entries.at(-1)!.date })).toEqual(
            entries,
        );
    });
    fc.assert(roundTrips, { seed: 2, numRuns: 200 });
});

test('inference tells a lost day, a one-off and a restart apart', () => {
    const special = {
        lostDates: ['2027-01-12'],
        skippedDates: ['2027-01-18'],
        manualOverrides: on('2027-02-01', 6),
        resets: on('2027-03-01', 1),
    };
    const inferred = inferRotation(listOf({ ...base, dayCount: 6, ...special }), new Set());
    expect(inferred).toMatchObject({ ...special, dayCount: 6, startDate: MONDAY, endDate: undefined });
});

test('inference passes over a mistyped year, and counts a code that holds its day’s letter', () => {
    const entries = readCalendarFile(
        '2026-01-08,B\n2027-01-04,A\n2027-01-05,BPL\n2027-01-06,C\n2027-01-07,A',
    );
    const inferred = inferRotation(entries, new Set());
    expect(inferred).toMatchObject({ startDate: MONDAY, resets: [], noCycleDates: [] });
    expect(dayNumberOn(inferred!, '2027-01-05')).toBe(2);
});

test('two taps make a range in either order, and a third starts again', () => {
    const later = shiftDate(MONDAY, 4);
    const one = pickDate(undefined, later);
    expect(pickDate(one, later)).toBeUndefined();
    expect(pickDate(one, MONDAY)).toEqual({ from: MONDAY, to: later });
    expect(pickDate({ from: MONDAY, to: later }, MONDAY)).toEqual({ from: MONDAY, to: MONDAY });
});
