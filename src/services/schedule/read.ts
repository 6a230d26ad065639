import { unseenChangeCard, type ChangeCard } from '../../domain/schedule/changes';
import { formatLongDate } from '../../domain/time/format';
import { shiftDate } from '../../domain/time/dates';
import { ofStudent } from '../../storage/collections';
import type { StudentDay } from '../../types/day';
import type { Reader } from '../../types/store';
import type { Student } from '../../types/students';
import type { LocalDate } from '../../types/time';
import { readNextSchoolDate, readSchoolDay } from '../calendar/read';

/** "Tomorrow, Day 4" or "Monday, January 11, Day 1". */
export function readNextSchoolDayName(db: Reader, studentId: string, today: LocalDate): string | undefined {
    const date = readNextSchoolDate(db, studentId, today);
    if (!date) return undefined;
    const when = date === shiftDate(today, 1) ? 'Tomorrow' : formatLongDate(date);
    const { label } = readSchoolDay(db, studentId, date);
    return label ? `${when}, ${label}` : when;
}

export function readSeenChanges(db: Reader, studentId: string, date: LocalDate): string[] {
    const seen = db.get(ofStudent('seenChanges', studentId), 'latest');
    return seen?.date === date ? seen.changeIds : [];
}

export function readChangeCard(
    db: Reader,
    { id, supports }: Student,
    day: StudentDay,
): ChangeCard | undefined {
    if (!supports.changeCard) return undefined;
    return unseenChangeCard(day, readSeenChanges(db, id, day.date), supports.showTimes);
}
