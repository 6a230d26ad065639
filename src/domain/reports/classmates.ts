import type { Student } from '../../types/students';
import { nameKey } from '../text/words';

const WORD = /[^\s.,;:!?'’“”"()/&+-]+/g;

/** The fields of a report that hold words which someone typed. */
const TYPED = new Set(['title', 'label', 'text', 'reason', 'staffNote']);

const firstName = (name: string): string | undefined => nameKey(name).match(WORD)?.[0];

/** Rewrites text with "[classmate]" for each classmate's first name, unless it is also the student's own. */
export function classmateMask(student: Student, classmates: readonly string[]): (text: string) => string {
    const names = new Set(classmates.map(firstName));
    names.delete(firstName(student.name));
    return (text) => text.replace(WORD, (word) => (names.has(nameKey(word)) ? '[classmate]' : word));
}

/** A copy of a report that is fit to leave the device under one student's name. */
export function withoutClassmates<T>(report: T, student: Student, classmates: readonly string[]): T {
    const mask = classmateMask(student, classmates);
    const masked = (key: string, value: unknown): unknown =>
        TYPED.has(key) && typeof value === 'string' ? mask(value) : value;
    return JSON.parse(JSON.stringify(report, masked)) as T;
}
