import type { Task } from '../../types/plan';
import type { LocalTime } from '../../types/time';
import { toMinutes } from '../time/dates';
import { endMinute, fitted, retimed, startMinute, withEnds } from './spans';

/** The tasks that still run when the day ends at `time`. Closing tasks move, and others give way to them. */
export function finishEarly<T extends Task>(tasks: readonly T[], time: LocalTime): T[] {
    const spans = withEnds(tasks);
    const finish = toMinutes(time);
    const closing = spans.filter((task) => task.timing === 'closing');
    const shift = Math.min(0, finish - Math.max(0, ...closing.map(endMinute)));
    const limit = shift < 0 ? Math.min(...closing.map(startMinute)) + shift : finish;
    return spans.flatMap((task, index) => {
        const [start, end] = [startMinute(task), endMinute(task)];
        const unchanged = tasks.slice(index, index + 1);
        if (task.timing === 'closing') return shift ? [retimed(task, start + shift, end + shift)] : unchanged;
        if (end === limit || (end < limit && !shift)) return start < limit ? unchanged : [];
        return fitted(task, start, end, limit);
    });
}
