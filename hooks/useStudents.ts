import { readStudents } from '@/src/services/students/read';
import type { Student } from '@/src/types/students';

import { useQuery } from './useQuery';

const NOBODY: Student[] = [];

/** The class, which is loaded before the first screen shows. */
export function useStudents(): Student[] {
    return useQuery(readStudents) ?? NOBODY;
}
