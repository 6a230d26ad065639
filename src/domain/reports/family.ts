import type {
    ComingDay,
    FamilyDay,
    FamilyReport,
    Highlight,
    Period,
    ReportDay,
    WeekNote,
} from '../../types/reports';
import type { Student } from '../../types/students';
import { counted, listed } from '../text/words';
import { formatWeekday } from '../time/format';
import { classmateMask } from './classmates';
import { countedDays, groupsOf } from './tally';
import { againstLastWeek, finishedEveryTime } from './task-patterns';
import { cardUsedOften, mostUsed } from './voice-patterns';
import { formatTally, STATUS_WORDS } from './wording';

export const MAX_HIGHLIGHTS = 3;
export const FAMILY_FOOTNOTE = 'also communicates in ways that this app does not record.';

const MAX_WORDS = 6;
const MAX_CHANGES = 2;
const STAR = 'symbol:star';
const HOUSE = 'symbol:home';

type FamilyInput = {
    student: Student;
    classmates: readonly string[];
    week: Period;
    shownDays: ReportDay[];
    lastWeek: Period;
    nextWeek: ReportDay[];
    findFirstUse(week: Period): Highlight[];
    note?: WeekNote;
};

type IsSafe = (text: string) => boolean;

/** Staff make cards and tasks such as "Read with Bo". Those stay off another child's page. */
function namesNoClassmate(student: Student, classmates: readonly string[]): IsSafe {
    const mask = classmateMask(student, classmates);
    return (text) => mask(text) === text;
}

function suggestHighlights(week: Period, { lastWeek, findFirstUse }: FamilyInput): Highlight[] {
    const fullDays = countedDays(week.days).filter(({ tally }) => tally.done === tally.expected);
    const fact = (count: number, text: string): Highlight[] => (count > 0 ? [{ text, imageUri: STAR }] : []);
    return [
        ...findFirstUse(week),
        ...finishedEveryTime(week),
        ...cardUsedOften(week),
        ...fact(
            fullDays.length,
            `Finished every task on ${listed(fullDays.map((day) => formatWeekday(day.date)))}.`,
        ),
        ...fact(
            againstLastWeek(week, lastWeek).filter(({ kind }) => kind === 'up').length,
            `Finished ${formatTally(week.tally)} tasks, up from ${formatTally(lastWeek.tally)} last week.`,
        ),
        ...fact(week.talk.messages, `Spoke ${counted(week.talk.messages, 'message')} with picture cards.`),
        ...fact(week.tally.done, `Finished ${counted(week.tally.done, 'task')}.`),
        ...fact(week.moods.total, `Shared a feeling ${counted(week.moods.total, 'time')}.`),
    ]
        .slice(0, MAX_HIGHLIGHTS)
        .map(({ text, imageUri }) => ({ text, imageUri }));
}

/** A day is pictured by the finished activity that the week held least often: what made it different. */
function familyDay(day: ReportDay, week: Period): FamilyDay {
    const { date, status, tally } = day;
    if (status === 'away' || status === 'noSchool')
        return { date, text: STATUS_WORDS[status], imageUri: HOUSE };
    if (status === 'nothingRecorded' || status === 'deviceNotUsed') return { date, text: 'Not recorded' };
    if (tally.percent === null) return { date, text: STATUS_WORDS[status] };
    const [rarest] = week.activities
        .filter((row) => row.marks[date]?.some((mark) => mark === 'done' || mark === 'helped'))
        .sort((a, b) => Object.keys(a.marks).length - Object.keys(b.marks).length);
    const text = status === 'soFar' ? `${formatTally(tally)} so far` : formatTally(tally);
    return { date, text, imageUri: rarest?.imageUri };
}

function comingDay({ date, school, changes, away }: ReportDay, isSafe: IsSafe): ComingDay {
    if (away && school.inSession) return { date, text: STATUS_WORDS.away, changes: [] };
    return {
        date,
        text: school.inSession ? (school.label ?? 'School') : STATUS_WORDS.noSchool,
        // A late start that became a snow day is no longer news.
        changes: (school.inSession ? changes : [])
            .map((change) => change.text)
            .filter(isSafe)
            .slice(0, MAX_CHANGES),
    };
}

function tryAtHome(week: Period): Highlight {
    const [card] = mostUsed(week.talk.cards).filter(({ label }) => label.length > 1);
    if (card) {
        const text = `Use the word “${card.label}” at a meal or in play. Say it, then pause and leave time for a reply.`;
        return { text, imageUri: card.imageUri };
    }
    return {
        text: 'Before a change at home, say or show what comes first and what comes next.',
        imageUri: HOUSE,
    };
}

export function buildFamilyReport(input: FamilyInput): FamilyReport {
    const { student, note } = input;
    const isSafe = namesNoClassmate(student, input.classmates);
    const { talk, activities } = input.week;
    const week: Period = {
        ...input.week,
        activities: activities.filter((row) => isSafe(row.title)),
        talk: {
            ...talk,
            cards: talk.cards.filter((card) => isSafe(card.label)),
            newCards: talk.newCards.filter((card) => isSafe(card.label)),
        },
    };
    const suggestedHighlights = suggestHighlights(week, input);
    const rewards = week.points.rewards.filter((entry) => isSafe(entry.label));
    return {
        name: student.name,
        avatarUri: student.avatarUri,
        range: week.range,
        note: note?.familyNote,
        highlights: note?.highlights ?? suggestedHighlights,
        suggestedHighlights,
        days: input.shownDays.map((day) => familyDay(day, week)),
        words: mostUsed(week.talk.cards)
            .slice(0, MAX_WORDS)
            .map(({ cardId, label, imageUri, uses }) => ({ cardId, label, imageUri, count: uses })),
        feelings: week.moods.counts.filter(({ count }) => count > 0),
        pointsEarned: week.points.earned,
        rewards: [...groupsOf(rewards, (entry) => entry.label)].map(([title, group]) => ({
            title,
            imageUri: group[0].imageUri ?? STAR,
            count: group.length,
        })),
        tryAtHome: tryAtHome(week),
        nextWeek: input.nextWeek.map((day) => comingDay(day, isSafe)),
    };
}
