import { useMemo, useSyncExternalStore } from 'react';

import { repository } from '@/src/storage/current';
import type { Reader } from '@/src/types/store';

/** What `select` reads, kept up to date as commits land. It is undefined while its records load. */
export function useQuery<T>(select: (db: Reader) => T): T | undefined {
    const watcher = useMemo(() => repository().watch(select), [select]);
    return useSyncExternalStore(watcher.subscribe, watcher.current);
}
