import { openClassroom } from '../../../testing/classroom';
import { taskForm } from '../../../testing/plan';
import { applyChange } from '../day/changes';
import { markTask } from '../day/marks';
import { readDay } from '../day/read';
import { saveSpecialDay } from '../day/special';
import { findActivity } from '../plan/activities';
import { deleteTask, saveTask } from '../plan/tasks';
import { deleteStudent } from './edit';

const TODAY = '2027-01-04';
const pictured = (title: string) => ({ title, imageUri: `photo:${title}.jpg` });
const details = (word: string) => ({
    imageUri: `photo:${word}.jpg`,
    steps: [pictured(`${word}1`), pictured(`${word}2`)],
});

async function classOfTwo() {
    const room = openClassroom(TODAY, '07:00');
    const [ari, bo] = [(await room.addStudent('Ari')).id, (await room.addStudent('Bo')).id];
    const { query } = room.repository;
    return {
        ...{ room, ari, bo, query },
        plan: (studentId: string, ...form: Parameters<typeof taskForm>) =>
            saveTask({ studentId, dayNumber: null }, taskForm(...form)),
        firstTask: async (id: string) => (await query((db) => readDay(db, id, TODAY))).tasks[0].id,
        everything: () => query((db) => JSON.stringify(db.names().map((name) => db.list(name)))),
    };
}

test('what only the deleted student used leaves the library, recent activities and special days', async () => {
    const { ari, bo, query, plan, everything } = await classOfTwo();
    await plan(bo, 'Robotics', '09:00', '09:30', details('shared'));
    await plan(ari, 'Robotics', '09:00', '09:30', details('secret'));
    await plan(ari, 'Secret therapy', '10:00', '10:30', details('secret'));
    await plan(ari, 'Lunch', '12:00', '12:30', { choices: [pictured('secretA'), pictured('secretB')] });
    const activity = { id: '', ...pictured('secretVisit'), minutes: 10, points: 1, timing: 'fixed' } as const;
    await applyChange({ studentIds: [ari], date: TODAY, wish: { kind: 'add', activity, time: '13:00' } });
    await saveSpecialDay(ari, TODAY, 'Assembly day');

    await deleteStudent(ari, 'Ari');

    expect(await everything()).not.toMatch(/secret/i);
    expect(await query((db) => findActivity(db, 'Robotics'))).toMatchObject(details('shared'));
    const [special] = await query((db) => db.list('specialDays'));
    expect(special.tasks.map(({ title }) => title)).toEqual(['Robotics', 'Lunch']);
});

test('a task deleted earlier goes too, and a classmate’s history and special day stay', async () => {
    const { room, ari, bo, query, plan, firstTask, everything } = await classOfTwo();
    await plan(ari, 'Secret therapy', '10:00', '10:30', details('secret'));
    await deleteTask({ studentId: ari, dayNumber: null }, await firstTask(ari));
    await plan(bo, 'Robotics', '09:00', '09:30', details('shared'));
    await markTask({ studentId: bo, date: TODAY, taskId: await firstTask(bo), state: 'done', by: 'staff' });
    await saveSpecialDay(bo, TODAY, 'Robot day');
    room.setClock('2027-02-01');
    await deleteTask({ studentId: bo, dayNumber: null }, await firstTask(bo));
    const classmate = () => query((db) => [readDay(db, bo, TODAY), db.list('specialDays')]);
    const before = await classmate();

    await deleteStudent(ari, 'Ari');

    expect(await everything()).not.toMatch(/secret/i);
    expect(await classmate()).toEqual(before);
    expect(await query((db) => findActivity(db, 'Robotics'))).toBeDefined();
});
