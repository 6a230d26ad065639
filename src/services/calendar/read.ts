import { dayNamesOn } from '../../domain/calendar/names';
import {
    buildCalendar,
    nearestRotation,
    nextDates,
    NO_DATES,
    schoolDayOn,
    type Calendar,
} from '../../domain/calendar/school-day';
import { shiftDate } from '../../domain/time/dates';
import type { ClassCalendar, Rotation, SchoolDay } from '../../types/calendar';
import type { Reader } from '../../types/store';
import type { LocalDate } from '../../types/time';

const EMPTY: ClassCalendar = { id: 'class', ...NO_DATES };

const built = new WeakMap<readonly Rotation[], { lists: ClassCalendar; calendar: Calendar }>();

export function readClassDates(db: Reader): ClassCalendar {
    return db.get('calendars', 'class') ?? EMPTY;
}

export function readCalendar(db: Reader): Calendar {
    const rotations = db.list('rotations');
    const lists = readClassDates(db);
    const known = built.get(rotations);
    if (known?.lists === lists) return known.calendar;
    const calendar = buildCalendar(rotations, lists);
    built.set(rotations, { lists, calendar });
    return calendar;
}

/** The date on which the first of today's students was added. */
export function readClassSince(db: Reader): LocalDate {
    return db.list('students').reduce((first, { createdOn }) => (createdOn < first ? createdOn : first), '9');
}

/** What the calendar says about a date, for one student or, with no student, for the class. */
export function readSchoolDay(db: Reader, studentId: string | undefined, date: LocalDate): SchoolDay {
    return schoolDayOn(readCalendar(db), studentId, date, () => readClassSince(db));
}

/** The names of Day 1 to N in the rotation that runs on the date, or starts next. Empty with no rotation. */
export function readDayNames(db: Reader, studentId: string | undefined, date: LocalDate): string[] {
    const rotation = nearestRotation(readCalendar(db), studentId, date);
    return rotation ? dayNamesOn(rotation, date) : [];
}

export function readNextSchoolDate(
    db: Reader,
    studentId: string | undefined,
    after: LocalDate,
): LocalDate | undefined {
    return nextDates(shiftDate(after, 1), 1, (date) => readSchoolDay(db, studentId, date).inSession)[0];
}
