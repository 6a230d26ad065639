import type { Tally } from '../../types/reports';

/** The least evidence for each kind of statement. Gaps are in percentage points. */
export const FLOORS = {
    z: 2.5,
    everyTime: { occasions: 4 },
    oftenNotDone: { schoolDays: 15, occasions: 4, percentMissed: 70 },
    timeOfDay: { days: 4, tasks: 15, gap: 25, sameWayDays: 3 },
    betweenDays: { days: 4, tasks: 30, gap: 20 },
    repeated: { times: 5, days: 3 },
    firstUse: { earlierWeeks: 2 },
};

/** How far `a` is above `b`, in unrounded percentage points. It is 0 if either expected nothing. */
export function gapOf(a: Tally, b: Tally): number {
    const both = a.expected * b.expected;
    return both === 0 ? 0 : (100 * (a.done * b.expected - b.done * a.expected)) / both;
}

/** The pooled two-proportion z statistic, positive when `a` is higher. */
export function zScore(a: Tally, b: Tally): number {
    const gap = gapOf(a, b) / 100;
    if (gap === 0) return 0;
    const pooled = (a.done + b.done) / (a.expected + b.expected);
    return gap / Math.sqrt(pooled * (1 - pooled) * (1 / a.expected + 1 / b.expected));
}

export function differs(a: Tally, b: Tally, floor: { tasks: number; gap: number }): boolean {
    return (
        Math.min(a.expected, b.expected) >= floor.tasks &&
        Math.abs(gapOf(a, b)) >= floor.gap &&
        Math.abs(zScore(a, b)) >= FLOORS.z
    );
}
