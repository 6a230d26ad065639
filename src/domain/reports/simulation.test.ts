import { sourceOf } from '../../../testing/report-source';
import type { PatternKind, WeekReport } from '../../types/reports';
import { buildWeekReport } from './week';

const MONDAY = '2027-02-08';
const FOUR_WEEKS = { from: '2027-01-18', to: '2027-02-14' };
const RUNS = 400;
const DIFFERENCES: PatternKind[] = ['oftenNotDone', 'up', 'down', 'timeOfDay', 'kindOfDay'];
const STUDENTS = [6, 8, 12].flatMap((tasks) => [0.6, 0.75, 0.9].map((rate) => [tasks, rate] as const));

/** The Park–Miller generator. */
function seeded(seed: number): () => number {
    let state = seed;
    return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/** The share of simulated weeks that pass the check, given each daily task's chance of being done. */
function shareOfWeeks(rates: number[], check: (report: WeekReport) => boolean): number {
    const random = seeded(20270104);
    const day = (): string => rates.map((rate) => (random() < rate ? 'd' : 'm')).join('');
    const reports = Array.from({ length: RUNS }, () =>
        check(buildWeekReport(sourceOf(FOUR_WEEKS, day), MONDAY)),
    );
    return reports.filter(Boolean).length / RUNS;
}

describe.each(STUDENTS)('%d tasks a day, each done with chance %d', (tasks, rate) => {
    const rates = Array.from({ length: tasks }, () => rate);

    test('an unchanging student gets a claim of difference in at most 10% of weeks', () => {
        const share = shareOfWeeks(rates, ({ patterns }) =>
            patterns.some(({ kind }) => DIFFERENCES.includes(kind)),
        );
        expect(share).toBeLessThanOrEqual(0.1);
    });

    test('an activity done 10% of the time is found in at least 90% of weeks', () => {
        const share = shareOfWeeks([rate, 0.1, ...rates.slice(2)], ({ patterns }) =>
            patterns.some(({ kind, text }) => kind === 'oftenNotDone' && text.startsWith('Activity 2 ')),
        );
        expect(share).toBeGreaterThanOrEqual(0.9);
    });
});
