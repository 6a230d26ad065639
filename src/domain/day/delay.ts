import type { Task } from '../../types/plan';
import type { LocalTime } from '../../types/time';
import { LAST_MINUTE, toMinutes } from '../time/dates';
import { endMinute, fitted, retimed, startMinute } from './spans';

type Delay = { minutes: number; squeeze?: boolean };

/** Moves a run of tasks later without passing `limit`. Tasks that no longer fit are left out. */
function pushRun<T extends Task>(run: readonly T[], { minutes, squeeze }: Delay, limit: number): T[] {
    const from = Math.min(...run.map(startMinute));
    const length = Math.max(...run.map(endMinute)) - from;
    const room = limit - from - minutes;
    const scale = squeeze && room > 0 && room < length ? room / length : 1;
    const moved = (minute: number): number => Math.round(from + minutes + (minute - from) * scale);
    return run.flatMap((task) => fitted(task, moved(startMinute(task)), moved(endMinute(task)), limit));
}

/** Where a run that begins at `from` stops: at the next task that stays put, or else the day's last. */
function stopAfter(tasks: readonly Task[], from: number, holds: (task: Task) => boolean): number {
    const found = tasks.findIndex((task, index) => index >= from && holds(task));
    return found < 0 ? tasks.length - 1 : found;
}

const staysPut = (task: Task): boolean => task.timing !== 'flexible';

/** The open tasks that still run when the class is late from `time` on. Each must carry its end. */
export function runLate<T extends Task>(tasks: readonly T[], delay: Delay & { time: LocalTime }): T[] {
    const first = tasks.findIndex((task) => !staysPut(task) && endMinute(task) > toMinutes(delay.time));
    const stop = stopAfter(tasks, first, staysPut);
    const barrier = tasks[stop];
    if (first < 0 || !barrier) return [...tasks];
    const run = pushRun(tasks.slice(first, stop), delay, startMinute(barrier));
    return [...tasks.slice(0, first), ...run, ...tasks.slice(stop)];
}

/** The open tasks that still run when the day, which begins with `opener`, starts late. */
export function startLate<T extends Task>(tasks: readonly T[], opener: Task, delay: Delay): T[] {
    const start = startMinute(opener) + delay.minutes;
    const opens = (task: Task): boolean => task.id === opener.id;
    const found = stopAfter(tasks, 0, (task) => !opens(task) && staysPut(task) && startMinute(task) >= start);
    const last = tasks[found];
    const barrier = last && !opens(last) && startMinute(last) >= start ? last : undefined;
    const stop = barrier ? found : tasks.length;
    const moving = tasks.slice(0, stop).filter((task) => opens(task) || !staysPut(task));
    const run = pushRun(moving, delay, barrier ? startMinute(barrier) : Math.min(start, LAST_MINUTE));
    const crowdedOut = moving.filter((task) => opens(task) && !run.some(opens));
    const forced = crowdedOut.map((task) => retimed(task, start, start));
    return [...forced, ...run, ...tasks.slice(stop)];
}
