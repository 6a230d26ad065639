import { mondayOf, shiftDate, weekdayOf } from '../../src/domain/time/dates';
import { markDates } from '../../src/services/calendar/edit';
import { readSchoolDay } from '../../src/services/calendar/read';
import { applyChange, markAbsent } from '../../src/services/day/changes';
import { settleDay } from '../../src/services/day/marks';
import { readDay } from '../../src/services/day/read';
import { saveWeekNote } from '../../src/services/reports/notes';
import { query } from '../../src/storage/current';
import type { Wish } from '../../src/types/day';
import type { LocalDate } from '../../src/types/time';
import { familyNotes } from './content';
import { liveDay, type Today } from './pupil-day';
import { activityNamed, type Pupil } from './set-up';

const FRIDAY = 5;

const isWinterBreak = (date: LocalDate): boolean => date.slice(5) >= '12-24' || date.slice(5) === '01-01';

const isSnowSeason = (date: LocalDate): boolean => date.slice(5) >= '12' || date.slice(5) < '03-15';

/** Whether the class meets, after any closing that this morning brings. */
async function opens({ date, dice }: Today): Promise<boolean> {
    if (!(await query((db) => readSchoolDay(db, undefined, date))).inSession) return false;
    const snows = isSnowSeason(date) && dice.chance(0.07);
    if (!snows && !isWinterBreak(date)) return true;
    await markDates({ from: date, mark: { kind: snows && dice.chance(0.4) ? 'lost' : 'skipped' } });
    return false;
}

/** Each of these takes hold on both the full and the half day. */
async function changeDay(studentIds: string[], { date, dice }: Today): Promise<void> {
    const math = await activityNamed('Math');
    const target = { title: math.title, imageUri: math.imageUri, activityId: math.id, occasion: 0 };
    const [wish, reason] = dice.pick<[Wish, string]>([
        [{ kind: 'replace', target, activity: await activityNamed('Assembly') }, 'Visiting author'],
        [{ kind: 'skip', target }, 'Picture day'],
        [{ kind: 'lateStart', minutes: 60 }, 'Buses late'],
        [{ kind: 'earlyFinish', time: '11:15' }, 'Conferences'],
    ]);
    await applyChange({ date, studentIds, wish, reason });
}

async function takeAttendance(pupils: readonly Pupil[], { date, dice }: Today): Promise<Pupil[]> {
    const present: Pupil[] = [];
    for (const pupil of pupils) {
        const { id } = pupil.student;
        if ((await query((db) => readDay(db, id, date))).away) continue;
        if (dice.chance(0.035))
            await markAbsent([id], { from: date, to: shiftDate(date, dice.between(0, 2)) });
        else present.push(pupil);
    }
    return present;
}

/** One date for the whole class, from the morning's news to Friday's notes home. */
export async function liveClassDay(pupils: readonly Pupil[], today: Today): Promise<void> {
    const { date, dice, setTime } = today;
    setTime('07:30');
    if (!(await opens(today))) return;
    const present = await takeAttendance(pupils, today);
    if (present.length && dice.chance(0.15))
        await changeDay(
            present.map(({ student }) => student.id),
            today,
        );
    for (const pupil of present) {
        const { id } = pupil.student;
        setTime('08:00');
        if (dice.chance(0.015)) await markAbsent([id], { from: date, to: date, fromTime: '10:40' });
        if (!dice.chance(0.015)) await liveDay(pupil, today);
        else if (dice.chance(0.5)) await settleDay(id, date, 'deviceNotUsed');
    }
    if (weekdayOf(date) !== FRIDAY) return;
    setTime('15:30');
    for (const { student } of pupils) {
        if (dice.chance(0.7))
            await saveWeekNote(student.id, mondayOf(date), { familyNote: dice.pick(familyNotes) });
    }
}
