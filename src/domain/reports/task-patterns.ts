import type { Pattern, Period, ReportDay, Tally } from '../../types/reports';
import { counted, listed } from '../text/words';
import { buildActivities } from './activities';
import { differs, FLOORS, gapOf, zScore } from './evidence';
import { countedDays, countedTasks, tallyOf } from './tally';
import { formatShare, formatTally } from './wording';

const CHART_PICTURE = 'emoji:2B50';
const NAMED_AT_MOST = 3;

/** `history` ends with the report's last day. */
export function oftenNotDone(history: readonly ReportDay[]): Pattern[] {
    const { schoolDays, occasions, percentMissed } = FLOORS.oftenNotDone;
    const days = countedDays(history).slice(-schoolDays);
    const tasks = countedTasks(days);
    return buildActivities(days).flatMap(({ activityId, title, imageUri, tally }): Pattern[] => {
        const missed = tally.expected - tally.done;
        const others = tallyOf(tasks.filter((task) => task.activityId !== activityId));
        if (tally.expected < occasions || 100 * missed < percentMissed * tally.expected) return [];
        if (zScore(others, tally) < FLOORS.z) return [];
        const text =
            `${title} was not marked done ${missed} of ${tally.expected} times over the last ` +
            `${counted(days.length, 'recorded school day')}. Other tasks were done ${formatTally(others)} times.`;
        return [{ kind: 'oftenNotDone', text, imageUri }];
    });
}

export function againstLastWeek(week: Period, lastWeek: Period): Pattern[] {
    const floor = FLOORS.betweenDays;
    if (Math.min(week.coverage.counted, lastWeek.coverage.counted) < floor.days) return [];
    if (!differs(week.tally, lastWeek.tally, floor)) return [];
    const kind = gapOf(week.tally, lastWeek.tally) > 0 ? 'up' : 'down';
    const text = `Tasks done were ${kind} on last week: ${formatShare(week.tally)}, against ${formatShare(lastWeek.tally)}.`;
    return [{ kind, text, imageUri: CHART_PICTURE }];
}

function halvesOf(days: readonly ReportDay[]): [Tally, Tally] {
    const tasks = countedTasks(days);
    return [
        tallyOf(tasks.filter((task) => task.startTime < '12:00')),
        tallyOf(tasks.filter((task) => task.startTime >= '12:00')),
    ];
}

export function morningsAgainstAfternoons(period: Period): Pattern[] {
    const floor = FLOORS.timeOfDay;
    const days = countedDays(period.days);
    const [morning, afternoon] = halvesOf(days);
    if (days.length < floor.days || !differs(morning, afternoon, floor)) return [];
    const way = Math.sign(gapOf(morning, afternoon));
    if (days.filter((day) => Math.sign(gapOf(...halvesOf([day]))) === way).length < floor.sameWayDays)
        return [];
    const text =
        way > 0
            ? `More was done in the mornings, ${formatShare(morning)}, than in the afternoons, ${formatShare(afternoon)}.`
            : `More was done in the afternoons, ${formatShare(afternoon)}, than in the mornings, ${formatShare(morning)}.`;
    return [{ kind: 'timeOfDay', text, imageUri: CHART_PICTURE }];
}

/** One kind of day, such as "Tuesdays", against all the other counted days. */
export function againstOtherDays(label: string, these: ReportDay[], all: readonly ReportDay[]): Pattern[] {
    const floor = FLOORS.betweenDays;
    const others = countedDays(all).filter((day) => !these.includes(day));
    const [tally, rest] = [tallyOf(countedTasks(these)), tallyOf(countedTasks(others))];
    if (Math.min(these.length, others.length) < floor.days || !differs(tally, rest, floor)) return [];
    const text = `On ${label}, ${formatShare(tally)} tasks were done, against ${formatShare(rest)} on other days.`;
    return [{ kind: 'kindOfDay', text, imageUri: CHART_PICTURE }];
}

/** Lessons come before routines such as lunch and the bus, which nearly everyone finishes. */
export function finishedEveryTime(period: Period): Pattern[] {
    const routines = new Set(
        countedTasks(period.days).flatMap((task) => (task.timing === 'flexible' ? [] : task.activityId)),
    );
    const rows = period.activities
        .filter(({ tally }) => tally.expected >= FLOORS.everyTime.occasions && tally.done === tally.expected)
        .sort((a, b) => Number(routines.has(a.activityId)) - Number(routines.has(b.activityId)))
        .slice(0, NAMED_AT_MOST);
    if (!rows[0]) return [];
    const text = `Finished ${listed(rows.map((row) => `${row.title} (${formatTally(row.tally)})`))} every time.`;
    return [{ kind: 'everyTime', text, imageUri: rows[0].imageUri }];
}
