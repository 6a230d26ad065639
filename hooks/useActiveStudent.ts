import { useSession } from '@/src/state/session';
import type { Student } from '@/src/types/students';

import { useStudents } from './useStudents';

/** The student who is using the student screens. */
export function useActiveStudent(): Student | undefined {
    const studentId = useSession((session) => session.activeStudentId);
    return useStudents().find(({ id }) => id === studentId);
}
