import { useEffect } from 'react';
import { AppState } from 'react-native';

import { isOutside } from '@/src/device/outside';
import { idleMs, noteActivity } from '@/src/state/activity';
import { interruptCaregiverMode } from '@/src/state/session';

const IDLE_LIMIT_MS = 5 * 60_000;

/** Locks Caregiver Mode when it is left alone, or when the app goes behind anything that it did not open. */
export function useAutoLock(unlocked: boolean): void {
    useEffect(() => {
        if (!unlocked) return undefined;
        const timer = setInterval(() => {
            if (idleMs() >= IDLE_LIMIT_MS) interruptCaregiverMode();
        }, 1000);
        const background = AppState.addEventListener('change', (state) => {
            if (state !== 'background') return;
            if (isOutside()) noteActivity();
            else interruptCaregiverMode();
        });
        return () => {
            clearInterval(timer);
            background.remove();
        };
    }, [unlocked]);
}
