import { useMemo, useSyncExternalStore } from 'react';

import { useSession } from '@/src/state/session';
import { watchIfReadable } from '@/src/storage/current';
import type { Student } from '@/src/types/students';

/** The student who is using the student screens. Talk depends on this, so unreadable records give nobody. */
export function useActiveStudent(): Student | undefined {
    const studentId = useSession((session) => session.activeStudentId);
    const watcher = useMemo(() => watchIfReadable((db) => db.get('students', studentId ?? '')), [studentId]);
    return useSyncExternalStore(watcher.subscribe, watcher.current);
}
