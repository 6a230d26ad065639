import type { Dated } from '../../types/plan';
import type { LocalDate } from '../../types/time';

export function holdsOn(row: Dated, date: LocalDate): boolean {
    return row.from <= date && lastsTo(row, date);
}

/** True of a row that holds on the date or starts after it. */
export function lastsTo(row: Dated, date: LocalDate): boolean {
    return row.until === undefined || date < row.until;
}
