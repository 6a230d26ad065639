import type { LocalTime } from '../../types/time';
import { toMinutes } from '../time/dates';

export type TimeLeft = { share: number; cue?: 'nearlyFinished' | 'finished' };

/** The share of a task's time that is left. The cue comes in its last fifth, and at most 5 minutes early. */
export function timeLeft(
    start: LocalTime,
    end: LocalTime | undefined,
    time: LocalTime,
): TimeLeft | undefined {
    if (!end || end <= start || time < start) return undefined;
    const length = toMinutes(end) - toMinutes(start);
    const left = Math.max(0, toMinutes(end) - toMinutes(time));
    if (left === 0) return { share: 0, cue: 'finished' };
    const nearly = left <= Math.min(5, Math.max(1, length / 5));
    return { share: left / length, cue: nearly ? 'nearlyFinished' : undefined };
}
