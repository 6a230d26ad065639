import { requireValid } from '../../domain/forms/fields';
import { weekNoteSchema } from '../../domain/reports/schema';
import { mondayOf } from '../../domain/time/dates';
import { ofStudent } from '../../storage/collections';
import { transact } from '../../storage/current';
import type { WeekNote } from '../../types/reports';
import type { Saved } from '../../types/store';
import type { LocalDate } from '../../types/time';
import { requireStudent } from '../students/read';

/** Saves the fields given and keeps the rest. `highlights: undefined` goes back to the suggested ones. */
export async function saveWeekNote(
    studentId: string,
    monday: LocalDate,
    edit: Omit<WeekNote, 'id'>,
): Promise<Saved> {
    requireValid(weekNoteSchema, edit);
    return transact((db) => {
        requireStudent(db, studentId);
        const notes = ofStudent('weekNotes', studentId);
        const id = mondayOf(monday);
        const { staffNote, familyNote, highlights } = { ...db.get(notes, id), ...edit };
        db.put(notes, {
            id,
            staffNote: staffNote?.trim() || undefined,
            familyNote: familyNote?.trim() || undefined,
            highlights,
        });
    });
}
