import { describeAbsence, isAwayAt } from '../../domain/day/absence';
import { currentTask, isOpen, nextTask, overdueTasks, progressOf } from '../../domain/day/current';
import { counted, listed } from '../../domain/text/words';
import { changePictures } from '../../data/changes';
import type { DayTask, StudentDay } from '../../types/day';
import type { Reader } from '../../types/store';
import type { Student } from '../../types/students';
import type { LocalDate, Moment } from '../../types/time';
import { readStudents } from '../students/read';
import type { TaskRef } from './marks';
import { readAbsences, readDay } from './read';

/** Where one student stands on a date. */
export type Standing = {
    student: Student;
    day: StudentDay;
    here: boolean;
    current?: DayTask;
    next?: DayTask;
    /** Open tasks whose time is over. */
    overdue: DayTask[];
    done: number;
    expected: number;
    /** The reward that the student is asking for. */
    request?: string;
};

export function readStanding(db: Reader, student: Student, date: LocalDate, now: Moment): Standing {
    const day = readDay(db, student.id, date);
    const today = date === now.date;
    const time = today ? now.time : '00:00';
    const out = today && readAbsences(db, student.id, date).some((absence) => isAwayAt(absence, date, time));
    const overdue =
        date < now.date
            ? day.tasks.filter((task) => isOpen(task) && task.scored)
            : overdueTasks(day.tasks, time);
    return {
        student,
        day,
        here: !day.away && !out,
        current: currentTask(day.tasks, time),
        next: nextTask(day.tasks, time),
        overdue,
        ...progressOf(day.tasks),
        request: db.list('requests').find(({ studentId }) => studentId === student.id)?.name,
    };
}

export function readClassDay(db: Reader, date: LocalDate, now: Moment): Standing[] {
    return readStudents(db).map((student) => readStanding(db, student, date, now));
}

export const refOf = ({ studentId, date }: StudentDay, task: DayTask): TaskRef => ({
    studentId,
    date,
    taskId: task.id,
});

/** Every drill that is still under way. */
export function openDrills(standings: readonly Standing[]): (TaskRef & { title: string })[] {
    return standings.flatMap(({ day }) =>
        day.tasks
            .filter((task) => task.drill && isOpen(task))
            .map((task) => ({ ...refOf(day, task), title: task.title })),
    );
}

/** One change or absence: what, for whom and when. */
export type LogEntry = {
    id: string;
    text: string;
    imageUri: string;
    whom: string;
    made?: Moment;
    reason?: string;
};

/** The changes and absences of these students, the latest first. */
export function changeLog(standings: readonly Standing[]): LogEntry[] {
    const entries = new Map<string, { entry: Omit<LogEntry, 'whom'>; names: string[] }>();
    for (const { student, day } of standings) {
        const absences = day.absence ? [day.absence] : [];
        const away = absences.map((one) => ({
            id: one.id,
            made: one.made,
            text: describeAbsence(one),
            imageUri: changePictures.absent,
        }));
        for (const entry of [...away, ...day.changes]) {
            entries.set(entry.id, { entry, names: [...(entries.get(entry.id)?.names ?? []), student.name] });
        }
    }
    const whomOf = (names: string[]): string =>
        names.length > 3 && names.length === standings.length
            ? `All ${counted(names.length, 'student')}`
            : listed(names);
    return [...entries.values()]
        .map(({ entry, names }) => ({ ...entry, whom: whomOf(names) }))
        .reverse()
        .sort((a, b) => (b.made?.at ?? '').localeCompare(a.made?.at ?? ''));
}
