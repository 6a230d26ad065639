import type { Period, RangeReport, Tally } from '../../types/reports';
import { counted } from '../text/words';
import { formatFullDate } from '../time/format';
import type { Series } from './chart';
import { weeklyCountSeries, weeklyTallySeries } from './series';
import { countedTasks, tallyOf } from './tally';
import { formatPercent, formatTally, percentWords } from './wording';

/** A target is a percentage done for an activity, and uses in a week for a card. */
export type Goal = { kind: 'activity' | 'card'; id: string; target: number };

export type GoalProgress = { series: Series; sentence: string };

function opening({ range, student }: RangeReport): string {
    return `From ${formatFullDate(range.from)} to ${formatFullDate(range.to)}, ${student.name}`;
}

function activityProgress(report: RangeReport, { id, target }: Goal): GoalProgress | undefined {
    const activity = report.activities.find((row) => row.activityId === id);
    if (!activity?.tally.expected) return undefined;
    const tallyIn = (week: Period): Tally =>
        tallyOf(countedTasks(week.days).filter((task) => task.activityId === id));
    const held = report.weeks.map(tallyIn).filter((tally) => tally.expected > 0);
    const met = held.filter((tally) => 100 * tally.done >= target * tally.expected).length;
    const levels = countedTasks(report.days).flatMap(
        (task) => (task.activityId === id && task.state === 'done' && task.completion?.help) || [],
    );
    const independent = levels.filter((level) => level === 'independent').length;
    return {
        series: { ...weeklyTallySeries(`${activity.title} each week`, report.weeks, tallyIn), target },
        sentence:
            `${opening(report)} finished ${activity.title} on ${formatTally(activity.tally)} occasions ` +
            `(${formatPercent(activity.tally)}), and met the target of ${target}% in ${met} of ` +
            `${counted(held.length, 'week')} with records.` +
            (levels.length
                ? ` Where help was recorded, ${percentWords(independent, levels.length)} were independent.`
                : ''),
    };
}

function cardProgress(report: RangeReport, { id, target }: Goal): GoalProgress | undefined {
    const card = report.talk.cards.find((use) => use.cardId === id);
    if (!card) return undefined;
    const usesIn = (week: Period): number => week.talk.cards.find((use) => use.cardId === id)?.uses ?? 0;
    const held = report.weeks.filter((week) => week.coverage.present > 0 || usesIn(week) > 0);
    const met = held.filter((week) => usesIn(week) >= target).length;
    return {
        series: { ...weeklyCountSeries(`“${card.label}” each week`, report.weeks, usesIn), target },
        sentence:
            `${opening(report)} used the card “${card.label}” ${counted(card.uses, 'time')} on ` +
            `${counted(card.days, 'day')}, and met the target of ${target} a week in ${met} of ` +
            `${counted(held.length, 'week')}.`,
    };
}

/** Undefined where the range holds no record of the activity or card. */
export function goalProgress(report: RangeReport, goal: Goal): GoalProgress | undefined {
    return goal.kind === 'activity' ? activityProgress(report, goal) : cardProgress(report, goal);
}
