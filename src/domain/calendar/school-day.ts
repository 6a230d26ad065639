import type { DateLists, Rotation, SchoolDay } from '../../types/calendar';
import type { LocalDate } from '../../types/time';
import { datesIn, shiftDate } from '../time/dates';
import { dayName, dayNamesOn } from './names';
import { dayNumberOn, isInSession, MONDAY_TO_FRIDAY } from './rotation';

export const NO_SCHOOL: SchoolDay = { inSession: false, dayNumber: null, label: null };

export const NO_DATES: DateLists = { skippedDates: [], lostDates: [], noCycleDates: [], extraDates: [] };

/** Every rotation, in order of start, with the class's special dates worked in. */
export type Calendar = { rotations: Rotation[]; unnumbered: Rotation };

function withDates(rotation: Rotation, lists: DateLists): Rotation {
    return {
        ...rotation,
        skippedDates: [...rotation.skippedDates, ...lists.skippedDates],
        lostDates: [...(rotation.lostDates ?? []), ...lists.lostDates],
        noCycleDates: [...(rotation.noCycleDates ?? []), ...lists.noCycleDates],
        extraDates: [...(rotation.extraDates ?? []), ...lists.extraDates],
    };
}

/** The dates between the end of one class year and the start of the next. */
function breaksBetween(years: readonly Rotation[]): LocalDate[] {
    return years.flatMap(({ endDate }, index) => {
        const next = years[index + 1];
        return endDate && next ? datesIn({ from: endDate, to: next.startDate }).slice(1, -1) : [];
    });
}

export function buildCalendar(stored: readonly Rotation[], lists: DateLists): Calendar {
    const sorted = [...stored].sort((a, b) => a.startDate.localeCompare(b.startDate));
    const years = sorted.filter((rotation) => !rotation.studentId);
    const reachingStudents = (): DateLists => ({
        ...lists,
        skippedDates: [...lists.skippedDates, ...breaksBetween(years)],
        noCycleDates: [],
    });
    const plain = { id: 'none', dayCount: 1, startDate: '0000-01-01', schoolWeekdays: MONDAY_TO_FRIDAY };
    return {
        rotations: sorted.map((one) => withDates(one, one.studentId ? reachingStudents() : lists)),
        unnumbered: withDates({ ...plain, skippedDates: [] }, lists),
    };
}

export function latestStarted(
    rotations: readonly Rotation[],
    studentId: string | undefined,
    date: LocalDate,
): Rotation | undefined {
    return rotations.filter((one) => one.studentId === studentId && one.startDate <= date).at(-1);
}

const hasEnded = (rotation: Rotation, date: LocalDate): boolean => date > (rotation.endDate ?? date);

/** A student's own rotation while it and the class's year run; otherwise the class's latest to have started. */
export function rotationOn(
    { rotations }: Calendar,
    studentId: string | undefined,
    date: LocalDate,
): Rotation | undefined {
    const year = latestStarted(rotations, undefined, date);
    const own = studentId ? latestStarted(rotations, studentId, date) : undefined;
    if (!own || hasEnded(own, date)) return year;
    return year?.endDate && hasEnded(year, date) && own.startDate <= year.endDate ? year : own;
}

/** The rotation to show and edit on a date: the one that runs, or else the next to start. */
export function nearestRotation(
    calendar: Calendar,
    studentId: string | undefined,
    date: LocalDate,
): Rotation | undefined {
    const current = rotationOn(calendar, studentId, date);
    if (current && !hasEnded(current, date)) return current;
    const coming = calendar.rotations.find(
        (one) => one.startDate > date && (!one.studentId || one.studentId === studentId),
    );
    return coming ?? current;
}

/**
 * Before the first rotation starts there is no school. The exception is the days on which the class ran
 * without one, from `classSince` until the rotation was entered: the past does not change.
 */
export function schoolDayOn(
    calendar: Calendar,
    studentId: string | undefined,
    date: LocalDate,
    classSince: () => LocalDate,
): SchoolDay {
    const rotation = rotationOn(calendar, studentId, date);
    if (!rotation) {
        const years = calendar.rotations.filter((one) => !one.studentId);
        const ranWithout = years.every(({ createdOn = date }) => date < createdOn && classSince() <= date);
        return { ...NO_SCHOOL, inSession: ranWithout && isInSession(calendar.unnumbered, date) };
    }
    const dayNumber = dayNumberOn(rotation, date);
    if (dayNumber === null) return { ...NO_SCHOOL, inSession: isInSession(rotation, date) };
    return { inSession: true, dayNumber, label: dayName(dayNamesOn(rotation, date), dayNumber) };
}

/** A summer fits well inside this. */
const LOOK_AHEAD_DAYS = 370;

/** Up to `count` dates that pass the test, from `from` on. */
export function nextDates(from: LocalDate, count: number, test: (date: LocalDate) => boolean): LocalDate[] {
    const dates: LocalDate[] = [];
    for (let days = 0; days < LOOK_AHEAD_DAYS && dates.length < count; days++) {
        const date = shiftDate(from, days);
        if (test(date)) dates.push(date);
    }
    return dates;
}
