import { dailyCsv, recordsCsv } from '../../domain/exports/csv';
import { familyPages } from '../../domain/exports/family-page';
import type { Printable } from '../../domain/exports/markup';
import { teacherPages } from '../../domain/exports/teacher-pages';
import { withoutClassmates } from '../../domain/reports/classmates';
import { weekOf } from '../../domain/time/dates';
import type { SharedFile } from '../../types/device';
import type { Reader } from '../../types/store';
import type { DateRange, LocalDate, Moment } from '../../types/time';
import { readPeriod, readWeekReport } from '../reports/read';
import { readClassmateNames, readStudents, requireStudent } from '../students/read';

export type PdfKind = 'family' | 'teacher' | 'allFamilies';
export type CsvKind = 'daily' | 'records';

const nameOf = (who: string, what: string, { from, to }: DateRange): string =>
    `${who} ${what} ${from} to ${to}`;

export function readPdf(
    db: Reader,
    kind: PdfKind,
    studentId: string,
    monday: LocalDate,
    now: Moment,
): Printable {
    const week = weekOf(monday);
    if (kind === 'allFamilies') {
        const enrolled = readStudents(db).filter(({ createdOn }) => createdOn <= week.to);
        if (!enrolled.length) throw new Error('No student had been added by that week.');
        const reports = enrolled.map(({ id }) => readWeekReport(db, id, monday, now).family);
        return familyPages(nameOf('Class', 'family pages', week), reports);
    }
    const report = readWeekReport(db, studentId, monday, now);
    const { name } = report.student;
    return kind === 'family'
        ? familyPages(nameOf(name, 'family page', week), [report.family])
        : teacherPages(
              nameOf(name, 'teacher report', week),
              withoutClassmates(report, report.student, readClassmateNames(db, studentId)),
          );
}

export function readCsv(
    db: Reader,
    kind: CsvKind,
    studentId: string,
    range: DateRange,
    now: Moment,
): SharedFile {
    const student = requireStudent(db, studentId);
    const { name } = student;
    const period = withoutClassmates(
        readPeriod(db, studentId, range, now),
        student,
        readClassmateNames(db, studentId),
    );
    return {
        name: `${nameOf(name, kind === 'daily' ? 'daily summary' : 'records', range)}.csv`,
        mimeType: 'text/csv',
        content: (kind === 'daily' ? dailyCsv : recordsCsv)(name, period),
    };
}
