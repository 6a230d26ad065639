import { randomUUID } from 'expo-crypto';

/** Sixteen hexadecimal digits: safe in a file name, and short because every record repeats a few. */
export function newId(): string {
    return randomUUID().replaceAll('-', '').slice(-16);
}
