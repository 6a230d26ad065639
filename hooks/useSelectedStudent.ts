import { useSession } from '@/src/state/session';
import type { Student } from '@/src/types/students';

import { useStudents } from './useStudents';

/** The student whom Caregiver Mode's screens are about: the first in the class until one is chosen. */
export function useSelectedStudent(): Student | undefined {
    const studentId = useSession((session) => session.selectedStudentId);
    const students = useStudents();
    return students.find(({ id }) => id === studentId) ?? students[0];
}
