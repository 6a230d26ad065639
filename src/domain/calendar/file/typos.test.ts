import { datesIn, weekdayOf } from '../../time/dates';
import { inferRotation } from '../infer';
import { readCalendarFile } from './read';
import { doubtsIn } from './typos';

const rowsOf = (from: string, to: string) =>
    datesIn({ from, to })
        .filter((date) => weekdayOf(date) <= 5)
        .map((date, index) => `${date},Day ${(index % 6) + 1}`);
const CSV = ['Date,Day', ...rowsOf('2026-12-28', '2027-03-26')].join('\n');
const rotationOf = (text: string) => inferRotation(readCalendarFile(text), new Set());
const doubtsOf = (text: string) => doubtsIn(readCalendarFile(text));

test.each([
    ['a year early', /2027(?=-01-06)/, '2026', [9]],
    ['decades late', /2027(?=-01-06)/, '2072', [9]],
    ['on the last row', /2027(?=-03-26)/, '2028', [66]],
    ['on rows that follow each other', /2027(?=-01-0[456])/g, '2026', [7, 8, 9]],
])('a year mistyped %s is mended, and staff are told the row', (_, year, typed, rows) => {
    const text = CSV.replace(year, typed);
    expect(rotationOf(text)).toEqual(rotationOf(CSV));
    expect(doubtsOf(text)).toEqual(
        rows.map((row) => expect.stringMatching(`^Row ${row} .*${typed}, far .* read as .*2027`)),
    );
});

test.each([
    ['2027-08-06', /^Row 9 .*far from .* left out/],
    ['2027-02-08', /^Row \d+ .* like Row 9 .* left out/],
])('January 6 mistyped as %s cannot be mended, and staff are told the row', (typed, doubt) =>
    expect(doubtsOf(CSV.replace('2027-01-06', typed))).toEqual([expect.stringMatching(doubt)]),
);

test('a sound list and the start of the next year raise no doubt', () => {
    const rows = [...rowsOf('2026-09-01', '2027-06-11'), ...rowsOf('2027-09-01', '2027-09-10')];
    expect(doubtsOf(rows.join('\n'))).toEqual([]);
});
