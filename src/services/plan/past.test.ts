import fc from 'fast-check';

import { openClassroom } from '../../../testing/classroom';
import { taskForm } from '../../../testing/plan';
import { datesIn, shiftDate, toTime } from '../../domain/time/dates';
import { query } from '../../storage/current';
import type { PlanTarget } from '../../types/plan';
import { markDates, saveRotation } from '../calendar/edit';
import { markTask, unmarkTask } from '../day/marks';
import { readDay } from '../day/read';
import { applyStarterDay, copyDay } from './copy';
import { editEverywhere } from './everywhere';
import { readList, readWeekdayTasks } from './lists';
import { deleteTask, duplicateTask, moveTask, saveTask } from './tasks';
import { deleteWeekdayTask, saveEarlyFinish, saveWeekdayTask } from './weekdays';

const START = '2027-01-04';
const KINDS = [
    'add',
    'edit',
    'delete',
    'duplicate',
    'move',
    'starter',
    'copy',
    'everywhere',
    'weekday',
    'endWeekday',
    'finish',
    'mark',
    'miss',
    'unmark',
    'markDate',
    'setNumber',
    'editRotation',
    'newRotation',
    'ownRotation',
] as const;

const steps = fc.array(
    fc.record({
        kind: fc.constantFrom(...KINDS),
        wait: fc.constantFrom(0, 0, 1, 2),
        student: fc.nat(1),
        dayNumber: fc.constantFrom(null, 1, 2),
        // A negative offset asks for an edit in the past, which must start today instead.
        offset: fc.integer({ min: -4, max: 3 }),
        todayOnly: fc.constantFrom(false, false, false, true),
        title: fc.constantFrom('Lunch', 'Math', 'Art', 'Robotics'),
        minute: fc.integer({ min: 480, max: 900 }),
        pick: fc.nat(20),
    }),
    { minLength: 15, maxLength: 30 },
);

type Step = typeof steps extends fc.Arbitrary<(infer S)[]> ? S : never;

const DATE_MARKS = ['skipped', 'lost', 'noCycle', 'extra', 'usual'] as const;

/** A rotation edit that would reach the past must be refused. Any other failure is a fault. */
function allowRefusal(error: Error): void {
    expect(error.message).toMatch(/^This would change days that have passed|^Another rotation starts/);
}

async function run(step: Step, studentIds: string[], today: string): Promise<unknown> {
    const { dayNumber, todayOnly, title, minute, pick } = step;
    const studentId = studentIds[step.student] ?? '';
    const from = shiftDate(today, step.offset);
    const target: PlanTarget = {
        studentId,
        dayNumber,
        from,
        todayOnly: todayOnly || ['mark', 'miss'].includes(step.kind),
    };
    const form = taskForm(title, toTime(minute), toTime(minute + 25));
    const open = (await query((db) => readList(db, target, today))).filter(
        ({ state = 'open' }) => state === 'open',
    );
    const [task, first] = [open[pick % open.length], open[0]];
    const [weekly] = await query((db) => readWeekdayTasks(db, studentId, today));
    const weekday = (pick % 5) + 1;
    // Marking a past date is a correction, which is meant to change it.
    const dates = { from: from < today ? today : from, switchToday: minute % 2 === 0 };
    const rotation = { dayCount: (pick % 3) + 2, startDate: from, dayNames: [title] };
    const { tasks } = await query((db) => readDay(db, studentId, today));
    const marked = tasks.find(({ completion }) => completion);
    const actions = {
        miss: () =>
            task && markTask({ studentId, date: today, taskId: task.id, state: 'missed', by: 'staff' }),
        unmark: () => marked && unmarkTask({ studentId, date: today, taskId: marked.id }),
        markDate: () =>
            markDates({
                ...dates,
                to: shiftDate(dates.from, step.student),
                mark: { kind: DATE_MARKS[pick % 5] },
            }),
        setNumber: () =>
            markDates({
                ...dates,
                mark: { kind: pick % 2 ? 'override' : 'reset', dayNumber: dayNumber ?? 1 },
            }),
        editRotation: () =>
            saveRotation({ ...rotation, startDate: START }, { rotationId: 'class' }).catch(allowRefusal),
        newRotation: () => saveRotation(rotation, { switchToday: dates.switchToday }).catch(allowRefusal),
        ownRotation: () => saveRotation({ ...rotation, studentId }).catch(allowRefusal),
        add: () => saveTask(target, form),
        edit: () => task && saveTask(target, form, task.id),
        delete: () => task && deleteTask(target, task.id),
        duplicate: () => task && duplicateTask(target, task.id),
        move: () => task && first && moveTask(target, task.id, first.id),
        starter: () => applyStarterDay(target, 'half'),
        copy: () => task && !todayOnly && copyDay(target, { studentIds, dayNumbers: [null, 2] }),
        everywhere: () =>
            task && editEverywhere(task.activityId, { studentIds, title, startTime: form.startTime, from }),
        weekday: () =>
            saveWeekdayTask(
                { ...form, studentIds: [studentId], weekdays: [weekday], firstDate: from },
                weekly?.task.id,
            ),
        endWeekday: () => weekly && deleteWeekdayTask(studentId, weekly.task.id),
        finish: () => saveEarlyFinish({ studentIds, weekday, time: pick % 2 ? form.endTime : undefined }),
        mark: () => task && markTask({ studentId, date: today, taskId: task.id, state: 'done', by: 'staff' }),
    };
    return actions[step.kind]();
}

test('no sequence of plan edits, rotation edits and marks changes an earlier day', async () => {
    await fc.assert(
        fc.asyncProperty(steps, async (sequence) => {
            const room = openClassroom(START);
            const studentIds = [(await room.addStudent('Ari')).id, (await room.addStudent('Bo')).id];
            await room.repository.put('rotations', {
                id: 'class',
                createdOn: START,
                dayCount: 2,
                startDate: START,
                schoolWeekdays: [1, 2, 3, 4, 5],
                skippedDates: [],
            });
            for (const studentId of studentIds) await applyStarterDay({ studentId, dayNumber: null }, 'full');
            let today = START;
            for (const step of sequence) {
                today = shiftDate(today, step.wait);
                room.setClock(today, '10:00');
                const past = datesIn({ from: shiftDate(START, -1), to: shiftDate(today, -1) });
                const readPast = (): Promise<string> =>
                    query((db) =>
                        JSON.stringify(studentIds.map((id) => past.map((date) => readDay(db, id, date)))),
                    );
                const before = await readPast();
                await run(step, studentIds, today);
                expect(await readPast()).toBe(before);
            }
        }),
        { seed: 8, numRuns: 60 },
    );
}, 120_000);
