import { useEffect, useSyncExternalStore } from 'react';

import { now } from '@/src/device/clock';
import { LOCK_SECONDS, secondsLocked } from '@/src/domain/gate/lock';
import { endLock } from '@/src/services/gate/pin';
import { perform } from '@/src/state/notice';
import type { CaregiverAuth } from '@/src/types/students';

function everySecond(tick: () => void): () => void {
    const timer = setInterval(tick, 250);
    return () => clearInterval(timer);
}

/** The seconds for which the gate stays locked. */
export function useGateLock(auth: CaregiverAuth | undefined): number {
    const lockedUntil = auth?.lockedUntil;
    // A timer ends the lock on time even if the clock is nudged back while it runs.
    useEffect(() => {
        if (!lockedUntil) return undefined;
        const timer = setTimeout(() => void perform(endLock), LOCK_SECONDS * 1000);
        return () => clearTimeout(timer);
    }, [lockedUntil]);
    return useSyncExternalStore(everySecond, () => (auth ? secondsLocked(auth, now().at) : 0));
}
