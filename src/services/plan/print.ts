import { printHtml } from '../../device/export';
import { picturesOf, PRINT_NAMES, schedulePrint, type PrintLayout } from '../../domain/plan/print';
import { query } from '../../storage/current';
import type { Paper } from '../../types/device';
import type { LocalDate } from '../../types/time';
import { readDay } from '../day/read';
import { loadPrintablePictures } from '../pictures/printable';
import { readStudents, requireStudent } from '../students/read';

/** The substitute's pack holds the whole class. The others hold the one student. */
export async function printSchedule(
    layout: PrintLayout,
    studentId: string,
    date: LocalDate,
    paper: Paper,
): Promise<void> {
    const days = await query((db) =>
        (layout === 'pack' ? readStudents(db) : [requireStudent(db, studentId)]).map(({ id, name }) => ({
            name,
            day: readDay(db, id, date),
        })),
    );
    const draw = await loadPrintablePictures(picturesOf(days));
    const fileName = [layout !== 'pack' && days[0]?.name, PRINT_NAMES[layout], date]
        .filter(Boolean)
        .join(' ');
    await printHtml(schedulePrint(layout, date, days, draw, paper), fileName, paper);
}
