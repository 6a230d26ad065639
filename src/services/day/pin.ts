import { describeEdit } from '../../domain/day/describe';
import { replayDay } from '../../domain/day/replay';
import { isCancelled, plainTask, targetOf } from '../../domain/day/slots';
import { ofMonth, ofStudent } from '../../storage/collections';
import type { DayChange, DayEdit, DayRecord } from '../../types/day';
import type { Task } from '../../types/plan';
import type { Draft, Reader } from '../../types/store';
import type { LocalDate } from '../../types/time';
import { hasMarks, readDay, readDayRecord, readMarks, readUsualDay } from './read';

/** Saves a day's record. A day with no change, mark or settlement needs none, and follows the plan again. */
export function storeDay(db: Draft, studentId: string, record: DayRecord): void {
    const days = ofMonth('days', studentId, record.id);
    const stored = db.get(days, record.id);
    if (record.changes.length || record.settled || hasMarks(db, studentId, record.id)) {
        if (stored !== record) db.put(days, record);
    } else if (stored) db.delete(days, record.id);
}

/** Lays one more change over a student's day. Returns false, and saves nothing, if it has no hold there. */
export function addChange(
    db: Draft,
    studentId: string,
    date: LocalDate,
    made: { id: string; edit: DayEdit; reason?: string },
): boolean {
    const marks = readMarks(db, studentId, date);
    const before = readDayRecord(db, studentId, date);
    const change: DayChange = { ...made, made: db.now, finished: marks.map((mark) => mark.taskId) };
    const record = { ...before, changes: [...before.changes, change] };
    if (!replayDay(record, marks).applied.includes(change)) return false;
    storeDay(db, studentId, record);
    return true;
}

/**
 * Takes a pinned date's number and list afresh from the calendar and the plan. Its changes are replayed and
 * its finished tasks stay. Returns the words of each change that has lost its hold.
 */
export function refreshDay(db: Draft, studentId: string, date: LocalDate): string[] {
    const before = db.get(ofMonth('days', studentId, date), date);
    if (!before) return [];
    const { school, layers } = readUsualDay(db, studentId, date);
    const record = { ...before, school, layers };
    if (JSON.stringify(record) === JSON.stringify(before)) return [];
    storeDay(db, studentId, record);
    const marks = readMarks(db, studentId, date);
    const { applied } = replayDay(record, marks);
    const lapsed = replayDay(before, marks).applied.filter((change) => !applied.includes(change));
    return lapsed.map((change) => describeEdit(change.edit));
}

/** The dates, from one on, that have been marked or changed. */
export function readPinnedDates(db: Reader, studentId: string, from: LocalDate): LocalDate[] {
    const first = ofMonth('days', studentId, from);
    return db
        .names()
        .filter((name) => name.startsWith(`${ofStudent('days', studentId)}/`) && name >= first)
        .flatMap((name) => db.list(name).map((record) => record.id))
        .filter((date) => date >= from)
        .sort();
}

/** "Today only": edits one date's list and no template. Finished tasks stay as they are. */
export function editDayOnly(
    db: Draft,
    studentId: string,
    date: LocalDate,
    edit: (tasks: Task[]) => Task[],
): void {
    const { tasks } = readDay(db, studentId, date);
    const running = tasks.filter((task) => !isCancelled(task));
    const before = running.map(plainTask);
    const after = edit(before).map(plainTask);
    const finished = new Set(readMarks(db, studentId, date).map((mark) => mark.taskId));
    const contentOf = (task: Task): string => JSON.stringify({ ...task, order: 0 });
    const known = new Set(before.map(contentOf));
    const put = after.filter((task) => !known.has(contentOf(task)));
    const removed = before.map(({ id }) => id).filter((id) => !after.some((task) => task.id === id));
    const touched = [...put.map(({ id }) => id), ...removed];
    if (!touched.length) return;
    if (touched.every((id) => finished.has(id))) {
        throw new Error('A finished task stays as it is. Undo its mark first.');
    }
    const targets = running
        .filter(({ id }) => touched.includes(id))
        .map((task) => ({ ...targetOf(tasks, task), id: task.id }));
    addChange(db, studentId, date, { id: db.newId(), edit: { kind: 'byHand', put, removed, targets } });
}
