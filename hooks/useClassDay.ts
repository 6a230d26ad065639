import { readClassDay, type Standing } from '@/src/services/day/classroom';
import type { LocalDate } from '@/src/types/time';

import { useNow } from './useNow';
import { useQuery } from './useQuery';

/** Where every student stands on a date, kept up with the clock. */
export function useClassDay(date: LocalDate): Standing[] | undefined {
    const now = useNow();
    return useQuery((db) => readClassDay(db, date, now));
}
