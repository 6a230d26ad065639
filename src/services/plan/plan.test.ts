import { openClassroom } from '../../../testing/classroom';
import { lines, taskForm } from '../../../testing/plan';
import { query } from '../../storage/current';
import type { DayTask } from '../../types/day';
import type { PlanTarget } from '../../types/plan';
import { markTask } from '../day/marks';
import { readDay } from '../day/read';
import { findActivity } from './activities';
import { applyStarterDay, copyDay } from './copy';
import { editEverywhere, readEverywhere } from './everywhere';
import { readList } from './lists';
import { readTemplate } from './read';
import { deleteTask, saveTask } from './tasks';
import { deleteWeekdayTask, saveEarlyFinish, saveWeekdayTask } from './weekdays';

const [MONDAY, TUESDAY, WEDNESDAY] = ['2027-01-04', '2027-01-05', '2027-01-06'];
let room: ReturnType<typeof openClassroom>;
let target: PlanTarget;

const tasksOn = (date: string, studentId = target.studentId): Promise<DayTask[]> =>
    query((db) => readDay(db, studentId, date).tasks);
const linesOn = async (date: string): Promise<string[]> => lines(await tasksOn(date));
const idOf = async (title: string): Promise<string> =>
    (await tasksOn(MONDAY)).find((task) => task.title === title)?.id ?? '';

async function finishArrival(): Promise<void> {
    room.setClock(MONDAY, '10:00');
    await markTask({
        studentId: target.studentId,
        date: MONDAY,
        taskId: await idOf('Arrival'),
        state: 'done',
        by: 'student',
    });
}

beforeEach(async () => {
    room = openClassroom(MONDAY);
    target = { studentId: (await room.addStudent('Ari')).id, dayNumber: null };
    await applyStarterDay(target, 'full');
});

test('the starter day runs from today, with its fixed and closing tasks marked', async () => {
    const tasks = await tasksOn(MONDAY);
    expect(tasks).toHaveLength(12);
    expect(
        tasks.filter(({ timing }) => timing !== 'flexible').map(({ title, timing }) => `${title} ${timing}`),
    ).toEqual(['Lunch fixed', 'Recess fixed', 'Pack up closing', 'Bus closing']);
    expect(await tasksOn('2027-01-01')).toEqual([]);
});

test.each([
    [taskForm('  ', '09:00'), 'Title is required.'],
    [taskForm('Art', '09:00', '09:00'), 'The end time must be after the start time.'],
    [taskForm('Art', '09:00', undefined, { points: 11 }), 'Points must be a whole number from 0 to 10.'],
    [
        taskForm('Art', '09:00', undefined, { choices: [{ title: 'Paint', imageUri: 'symbol:paint' }] }),
        'Offer 2 to 4 choices, or none.',
    ],
])('a bad task is refused with its cause (%#)', async (form, message) => {
    await expect(saveTask(target, form)).rejects.toThrow(message);
});

test('an edit from a later date waits for it, and an earlier edit reaches that version too', async () => {
    await deleteTask({ ...target, from: WEDNESDAY }, await idOf('Music'));
    await saveTask(target, taskForm('Art', '15:00'));
    expect(await linesOn(TUESDAY)).toEqual(expect.arrayContaining(['Music 10:40-11:30', 'Art 15:00-']));
    expect(await linesOn(WEDNESDAY)).toContain('Art 15:00-');
    expect(await linesOn(WEDNESDAY)).not.toContain('Music 10:40-11:30');
});

test('once today has marks, a task added at a past time starts tomorrow unless staff say today', async () => {
    await finishArrival();
    await saveTask(target, taskForm('Yoga', '08:00'));
    await saveTask({ ...target, addPastTimes: true }, taskForm('Unpack', '08:10'));
    expect((await linesOn(MONDAY)).filter((line) => /Yoga|Unpack/.test(line))).toEqual(['Unpack 08:10-']);
    expect((await linesOn(TUESDAY))[0]).toBe('Yoga 08:00-');
    expect((await query((db) => readList(db, target, MONDAY)))[0]).toMatchObject({
        title: 'Yoga',
        startsTomorrow: true,
    });
});

test('a day with marks takes an edit only if staff say so, and keeps its finished task', async () => {
    await finishArrival();
    await deleteTask(target, await idOf('Arrival'));
    await deleteTask({ ...target, keepChangedDays: true }, await idOf('Music'));
    expect(await tasksOn(MONDAY)).toHaveLength(12);
    expect(await tasksOn(TUESDAY)).toHaveLength(10);
});

test('a Today only task is gone tomorrow, and Undo takes it back', async () => {
    const saved = await saveTask({ ...target, todayOnly: true }, taskForm('Party', '15:00'));
    expect(await linesOn(MONDAY)).toContain('Party 15:00-');
    expect(await tasksOn(TUESDAY)).toHaveLength(12);
    await saved.undo();
    expect(await tasksOn(MONDAY)).toHaveLength(12);
});

test('a weekday task holds on its weekday within its dates, and what it displaced comes back', async () => {
    const { studentId } = target;
    await saveWeekdayTask({
        ...taskForm('Speech', '09:40', '10:00'),
        studentIds: [studentId],
        weekdays: [2],
        lastDate: '2027-01-12',
    });
    const fourth = async (date: string): Promise<string | undefined> => (await tasksOn(date))[3]?.title;
    expect(await Promise.all([MONDAY, TUESDAY, '2027-01-12', '2027-01-19'].map(fourth))).toEqual([
        'Snack',
        'Speech',
        'Speech',
        'Snack',
    ]);
    room.setClock(WEDNESDAY);
    await deleteWeekdayTask(studentId, (await tasksOn(TUESDAY))[3]?.id ?? '');
    expect(await Promise.all([TUESDAY, '2027-01-12'].map(fourth))).toEqual(['Speech', 'Snack']);
});

test('a standing early finish ends that weekday only', async () => {
    await saveEarlyFinish({ studentIds: [target.studentId], weekday: 3, time: '13:00' });
    expect([(await linesOn(TUESDAY)).at(-1), (await linesOn(WEDNESDAY)).at(-1)]).toEqual([
        'Bus 14:45-15:00',
        'Bus 12:45-13:00',
    ]);
});

test('a copy reaches other days and students, and leaves notes with their student', async () => {
    const bo = await room.addStudent('Bo');
    await saveTask(target, taskForm('Medicine', '07:00', undefined, { note: 'Half a tablet' }));
    await copyDay(target, { studentIds: [target.studentId, bo.id], dayNumbers: [1, 2] });
    const [own, other] = await query((db) =>
        [target.studentId, bo.id].map((id) => readTemplate(db, id, 2, MONDAY)),
    );
    expect(lines(other ?? [])).toEqual(await linesOn(MONDAY));
    expect([own?.[0]?.note, other?.[0]?.note]).toEqual(['Half a tablet', undefined]);
});

test('editing everywhere is counted first, and a rename keeps the activity', async () => {
    const bo = await room.addStudent('Bo');
    const studentIds = [target.studentId, bo.id];
    await copyDay(target, { studentIds, dayNumbers: [null, 1] });
    const form = { studentIds, title: 'Dinner', startTime: '11:45' };
    expect(await query((db) => readEverywhere(db, 'starter-lunch', form, MONDAY))).toMatchObject({
        templates: 4,
        groups: [{ count: 4, overlaps: ['Recess'] }],
    });
    await editEverywhere('starter-lunch', form);
    expect((await tasksOn(MONDAY, bo.id))[6]).toMatchObject({
        title: 'Dinner',
        activityId: 'starter-lunch',
        startTime: '11:45',
        endTime: '12:15',
    });
});

test("a copy keeps the other student's own note on the same activity", async () => {
    const bo = { studentId: (await room.addStudent('Bo')).id, dayNumber: null };
    await saveTask(bo, taskForm('Snack', '09:00', undefined, { note: 'No nuts' }));
    await copyDay(target, { studentIds: [bo.studentId], dayNumbers: 'same' });
    expect((await tasksOn(MONDAY, bo.studentId))[3]).toMatchObject({ startTime: '09:40', note: 'No nuts' });
});

test("the library holds a task's photo until the task is deleted", async () => {
    const pictureOfYoga = (): Promise<string | undefined> =>
        query((db) => findActivity(db, ' YOGA ')?.imageUri);
    await saveTask(target, taskForm('Yoga', '15:00', undefined, { imageUri: 'photo:mat.jpg' }));
    expect(await pictureOfYoga()).toBe('photo:mat.jpg');
    await deleteTask(target, await idOf('Yoga'));
    expect(await pictureOfYoga()).toBe('symbol:yoga');
});
