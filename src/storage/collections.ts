import { monthOf, monthsIn } from '../domain/time/dates';
import type { CollectionName, Kind, Reader, Records } from '../types/store';
import type { DateRange, LocalDate } from '../types/time';

/** One student's part of a collection. */
export function ofStudent<K extends Kind>(kind: K, studentId: string): `${K}/${string}` {
    return `${kind}/${studentId}`;
}

/** One student's history for the month that holds the date. */
export function ofMonth<K extends Kind>(kind: K, studentId: string, date: LocalDate): `${K}/${string}` {
    return `${kind}/${studentId}/${monthOf(date)}`;
}

export function studentOf(collection: CollectionName): string | undefined {
    return collection.split('/')[1];
}

/** A student's records from every month that the range touches. The caller filters by date. */
export function listMonths<K extends Kind>(
    db: Reader,
    kind: K,
    studentId: string,
    range: DateRange,
): Records[K][] {
    return monthsIn(range).flatMap((month) => db.list(ofMonth<Kind>(kind, studentId, month))) as Records[K][];
}
