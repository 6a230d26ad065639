import { starterAvatars } from '../../data/avatars';
import type { Student } from '../../types/students';

/** The first starter picture that no classmate has. */
export function freeAvatar(students: readonly Pick<Student, 'avatarUri'>[]): string | undefined {
    return starterAvatars.find((uri) => !students.some(({ avatarUri }) => avatarUri === uri));
}
