import fc from 'fast-check';

import { lines, taskForm } from '../../../testing/plan';
import type { Task } from '../../types/plan';
import { toTime } from '../time/dates';
import { withDuplicate, withMoved } from './arrange';
import { taskOf } from './forms';
import { layDay } from './lay-day';
import { nextStart, numbered, overlapsOf, statedMinutes } from './times';

/** A title in capitals is a fixed task. */
function list(...texts: string[]): Task[] {
    return numbered(
        texts.map((text) => {
            const [title = '', start = '', end] = text.split(/[ -]/);
            const timing = title === title.toUpperCase() ? 'fixed' : 'flexible';
            return taskOf(taskForm(title, start, end || undefined, { timing }), title, title);
        }),
    );
}

const morning = list(
    'Read 09:00-09:40',
    'Snack 09:40-10:00',
    'Math 10:00-',
    'LUNCH 11:00-11:30',
    'Art 11:30-12:30',
);

test.each([
    ['SPEECH 09:40-10:00', ['Read 09:00-09:40', 'SPEECH 09:40-10:00', 'Math 10:00-', 'LUNCH 11:00-11:30']],
    ['SPEECH 09:30-10:15', ['Read 09:00-09:30', 'SPEECH 09:30-10:15', 'Math 10:15-', 'LUNCH 11:00-11:30']],
    [
        'SPEECH 10:30-11:15',
        [
            'Read 09:00-09:40',
            'Snack 09:40-10:00',
            'Math 10:00-10:30',
            'SPEECH 10:30-11:15',
            'LUNCH 11:00-11:30',
        ],
    ],
])('the weekday task %s takes room from flexible tasks only', (over, expected) => {
    expect(lines(layDay({ template: morning.slice(0, 4), weekday: list(over) }))).toEqual(expected);
});

test.each([
    [
        'Read',
        'Snack',
        ['Snack 09:00-09:20', 'Read 09:20-10:00', 'Math 10:00-', 'LUNCH 11:00-11:30', 'Art 11:30-12:30'],
    ],
    [
        'Math',
        'Read',
        ['Math 09:00-', 'Read 10:00-10:40', 'Snack 10:40-11:00', 'LUNCH 11:00-11:30', 'Art 11:30-12:30'],
    ],
    [
        'Art',
        'Math',
        ['Read 09:00-09:40', 'Snack 09:40-10:00', 'Art 10:00-11:00', 'LUNCH 11:00-11:30', 'Math 11:30-'],
    ],
])('moving %s onto %s re-times what it passes', (id, onto, expected) => {
    expect(lines(withMoved(morning, id, onto))).toEqual(expected);
});

test('a move keeps every task and length, time order, and the fixed tasks that it passes', () => {
    const shapes = fc.array(fc.tuple(fc.integer({ min: 5, max: 40 }), fc.boolean()), {
        minLength: 2,
        maxLength: 10,
    });
    fc.assert(
        fc.property(shapes, fc.nat(), fc.nat(), (parts, a, b) => {
            let clock = 480;
            const tasks = list(
                ...parts.map(
                    ([minutes, fixed], index) =>
                        `${fixed ? 'T' : 't'}${index} ${toTime(clock)}-${toTime((clock += minutes))}`,
                ),
            );
            const [id = '', onto = ''] = [a, b].map((at) => tasks[at % tasks.length]?.id);
            const moved = withMoved(tasks, id, onto);
            const starts = moved.map(({ startTime }) => startTime);
            expect(starts).toEqual([...starts].sort());
            expect(moved).toHaveLength(tasks.length);
            for (const task of tasks) {
                const after = moved.find((other) => other.id === task.id);
                expect(after && statedMinutes(after)).toBe(statedMinutes(task));
                if (task.timing === 'fixed' && task.id !== id) expect(after?.startTime).toBe(task.startTime);
            }
        }),
        { seed: 3 },
    );
});

test('a duplicate follows its original, and its overlap is shown', () => {
    const tasks = withDuplicate(morning, 'Read', 'copy');
    expect(lines(tasks.slice(0, 2))).toEqual(['Read 09:00-09:40', 'Read 09:40-10:20']);
    expect(tasks.map((task) => overlapsOf(tasks, task).length)).toEqual([0, 2, 1, 1, 0, 0]);
});

test('a new task starts when the last one ends', () => {
    expect([nextStart([]), nextStart(morning)]).toEqual(['08:15', '12:30']);
});
