import { now } from '../device/clock';
import { newId } from '../device/ids';
import { setRepository } from './current';
import { memoryBackend } from './memory';
import { createRepository } from './repository';

export async function openStorage(): Promise<void> {
    setRepository(createRepository(memoryBackend(), { now, newId }));
}
