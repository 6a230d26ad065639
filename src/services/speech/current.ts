import { createSpeaker } from '../../device/speaker';
import type { Speaker } from '../../types/device';

let current: Speaker | undefined;

/** Lets a test record what is said. */
export function setSpeaker(next: Speaker): void {
    current = next;
}

export function speaker(): Speaker {
    return (current ??= createSpeaker());
}
