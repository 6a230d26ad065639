import { buildDays } from '../../domain/reports/days';
import { buildPeriod } from '../../domain/reports/period';
import { buildRangeReport } from '../../domain/reports/range';
import { buildWeekReport, spanOfWeek } from '../../domain/reports/week';
import { datesIn, isWithin, mondayOf, weekOf } from '../../domain/time/dates';
import { listMonths, ofStudent } from '../../storage/collections';
import type { ClassRow, Period, RangeReport, ReportSource, WeekReport } from '../../types/reports';
import type { Reader } from '../../types/store';
import type { DateRange, LocalDate, Moment } from '../../types/time';
import { readDay } from '../day/read';
import { readBalance } from '../points/ledger';
import { readClassmateNames, readStudents, requireStudent } from '../students/read';

function readSource(db: Reader, studentId: string, range: DateRange, now: Moment): ReportSource {
    const inRange = ({ date }: { date: LocalDate }): boolean => isWithin(date, range);
    const untilNow = { from: range.from, to: range.to > now.date ? range.to : now.date };
    return {
        student: requireStudent(db, studentId),
        now,
        days: datesIn(range).map((date) => readDay(db, studentId, date)),
        messages: listMonths(db, 'messages', studentId, range).filter(inRange),
        taps: listMonths(db, 'taps', studentId, range).filter(inRange),
        moods: listMonths(db, 'moods', studentId, range).filter(inRange),
        firstUses: db.list(ofStudent('firstUses', studentId)),
        ledger: listMonths(db, 'ledger', studentId, untilNow),
        balance: readBalance(db, studentId),
    };
}

/** The figures alone, with no patterns and no reading of earlier weeks. */
export function readPeriod(db: Reader, studentId: string, range: DateRange, now: Moment): Period {
    const source = readSource(db, studentId, range, now);
    return buildPeriod(source, buildDays(source), range);
}

/** The one model behind the screen, the PDFs and the CSV files. */
export function readWeekReport(db: Reader, studentId: string, monday: LocalDate, now: Moment): WeekReport {
    const week = mondayOf(monday);
    return buildWeekReport(readSource(db, studentId, spanOfWeek(week), now), week, {
        note: db.get(ofStudent('weekNotes', studentId), week),
        classmates: readClassmateNames(db, studentId),
    });
}

/** One row for each student, in order of name and never of result. */
export function readClassWeek(db: Reader, monday: LocalDate, now: Moment): ClassRow[] {
    const range = weekOf(monday);
    return readStudents(db).map((student) => ({
        student,
        week: readPeriod(db, student.id, range, now),
        hasFamilyNote: Boolean(db.get(ofStudent('weekNotes', student.id), range.from)?.familyNote),
    }));
}

export function readRangeReport(db: Reader, studentId: string, range: DateRange, now: Moment): RangeReport {
    return buildRangeReport(readSource(db, studentId, range, now), range);
}
