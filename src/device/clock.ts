import { momentOf } from '../domain/time/dates';
import type { Moment } from '../types/time';

export function now(): Moment {
    return momentOf(new Date());
}
