import { withNumber } from '../../domain/calendar/marks';
import { isSameDay } from '../../domain/calendar/names';
import { rotationOn, schoolDayOn, type Calendar } from '../../domain/calendar/school-day';
import type { SchoolDay } from '../../types/calendar';
import type { Draft, Reader } from '../../types/store';
import type { LocalDate } from '../../types/time';
import { refreshDay, readPinnedDates } from '../day/pin';
import { hasMarks } from '../day/read';
import { readCalendar, readClassSince, readSchoolDay } from './read';

export type Renumbering = {
    /** Day changes that no longer apply to their date's new list. */
    dropped: string[];
    /** Set where today has marks and the edit would give it another number, so that staff must choose. */
    today?: { before: SchoolDay; after: SchoolDay };
    /** Earlier dates that keep their number because tasks were marked on them. */
    kept: LocalDate[];
};

type Reach = { from: LocalDate; corrected?: readonly LocalDate[]; switchToday: boolean };

export function schoolDayIn(
    db: Reader,
    calendar: Calendar,
    studentId: string | undefined,
    date: LocalDate,
): SchoolDay {
    return schoolDayOn(calendar, studentId, date, () => readClassSince(db));
}

/** Writes the number that a day ran with into its rotation, so that the calendar and every student agree. */
function holdNumber(db: Draft, studentId: string, date: LocalDate, dayNumber: number | null): void {
    const rotation = db.get('rotations', rotationOn(readCalendar(db), studentId, date)?.id ?? '');
    if (!rotation || dayNumber === null || dayNumber > rotation.dayCount) return;
    if (readSchoolDay(db, studentId, date).dayNumber === dayNumber) return;
    const manualOverrides = withNumber(rotation.manualOverrides, { date, dayNumber });
    db.put('rotations', { ...rotation, manualOverrides });
}

/**
 * Brings saved days into line after a calendar edit. A day on which tasks were marked keeps its number,
 * unless it is a date that staff corrected, or it is today and they chose to switch.
 */
export function renumber(
    db: Draft,
    before: Calendar,
    { from, corrected = [], switchToday }: Reach,
): Renumbering {
    const days = db.list('students').flatMap(({ id }) =>
        readPinnedDates(db, id, from).map((date) => ({
            id,
            date,
            was: schoolDayIn(db, before, id, date),
        })),
    );
    type Day = (typeof days)[number];
    const isChanged = ({ id, date, was }: Day): boolean => !isSameDay(was, readSchoolDay(db, id, date));
    const isRenumbered = ({ id, date, was }: Day): boolean =>
        was.dayNumber !== readSchoolDay(db, id, date).dayNumber;

    const marked = days
        .filter((day) => day.date <= db.now.date && !corrected.includes(day.date) && isChanged(day))
        .filter(({ id, date }) => hasMarks(db, id, date));
    const atStake = marked.find((day) => day.date === db.now.date && isRenumbered(day));
    const today = atStake && { before: atStake.was, after: readSchoolDay(db, atStake.id, atStake.date) };
    const held = marked.filter(({ date }) => date < db.now.date || !switchToday);
    const kept = held.filter((day) => day.date < db.now.date && isRenumbered(day)).map(({ date }) => date);

    for (const { id, date, was } of held) holdNumber(db, id, date, was.dayNumber);
    const dropped = days
        .filter((day) => !held.includes(day) && isChanged(day))
        .flatMap(({ id, date }) => refreshDay(db, id, date));
    return { dropped: [...new Set(dropped)], today, kept: [...new Set(kept)].sort() };
}
