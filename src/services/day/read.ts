import { isWholeDay } from '../../domain/day/absence';
import { noteOf } from '../../domain/day/describe';
import { replayDay, withStates } from '../../domain/day/replay';
import { isWithin } from '../../domain/time/dates';
import { ofMonth, ofStudent } from '../../storage/collections';
import type { Absence, DayRecord, StudentDay, TaskCompletion } from '../../types/day';
import type { Reader } from '../../types/store';
import type { LocalDate } from '../../types/time';
import { readSchoolDay } from '../calendar/read';
import { readPlanLayers } from '../plan/read';

/** A date's number and layers as the calendar and the plan now have them. */
export function readUsualDay(db: Reader, studentId: string, date: LocalDate): DayRecord {
    const school = readSchoolDay(db, studentId, date);
    return { id: date, school, layers: readPlanLayers(db, studentId, date, school), changes: [] };
}

export function readDayRecord(db: Reader, studentId: string, date: LocalDate): DayRecord {
    return db.get(ofMonth('days', studentId, date), date) ?? readUsualDay(db, studentId, date);
}

export function readMarks(db: Reader, studentId: string, date: LocalDate): TaskCompletion[] {
    return db.list(ofMonth('completions', studentId, date)).filter((mark) => mark.date === date);
}

export function hasMarks(db: Reader, studentId: string, date: LocalDate): boolean {
    return readMarks(db, studentId, date).length > 0;
}

export function readAbsences(db: Reader, studentId: string, date: LocalDate): Absence[] {
    return db.list(ofStudent('absences', studentId)).filter((absence) => isWithin(date, absence));
}

export function readDay(db: Reader, studentId: string, date: LocalDate): StudentDay {
    const marks = readMarks(db, studentId, date);
    const absences = readAbsences(db, studentId, date);
    const record = readDayRecord(db, studentId, date);
    const { slots, applied } = replayDay(record, marks);
    const wholeDay = absences.find((absence) => isWholeDay(absence, date));
    return {
        studentId,
        date,
        school: record.school,
        tasks: withStates(record, slots, marks, absences),
        changes: applied.map(noteOf),
        absence: wholeDay ?? absences.at(-1),
        away: wholeDay !== undefined,
        settled: record.settled,
    };
}
