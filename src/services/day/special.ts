import { specialDaySchema } from '../../domain/day/schema';
import { isCancelled, plainTask } from '../../domain/day/slots';
import { withEnds } from '../../domain/day/spans';
import { requireValid } from '../../domain/forms/fields';
import { nameKey, tidyText } from '../../domain/text/words';
import { transact } from '../../storage/current';
import type { Saved } from '../../types/store';
import type { LocalDate } from '../../types/time';
import { readDay } from './read';

/** Saves a student's list as it now runs. Interruptions and the student's own notes are left out. */
export async function saveSpecialDay(studentId: string, date: LocalDate, typedName: string): Promise<Saved> {
    requireValid(specialDaySchema, { name: typedName });
    return transact((db) => {
        const name = tidyText(typedName);
        if (db.list('specialDays').some((day) => nameKey(day.name) === nameKey(name))) {
            throw new Error(`There is already a special day named ${name}.`);
        }
        const tasks = withEnds(readDay(db, studentId, date).tasks)
            .filter((task) => !isCancelled(task) && !task.interrupts)
            .map((task) => ({ ...plainTask(task), note: undefined }));
        if (!tasks.length) throw new Error('This day has no tasks to save.');
        db.put('specialDays', { id: db.newId(), name, tasks });
    });
}

export async function deleteSpecialDay(id: string): Promise<Saved> {
    return transact((db) => db.delete('specialDays', id));
}
