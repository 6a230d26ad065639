import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { now } from '@/src/device/clock';
import type { LocalDate, Moment } from '@/src/types/time';

const listeners = new Set<() => void>();
let latest = now();
let stop: (() => void) | undefined;

function current(): Moment {
    const moment = now();
    if (moment.date !== latest.date || moment.time !== latest.time) latest = moment;
    return latest;
}

// Looking every second also catches a clock or time zone that was changed.
function start(): () => void {
    const tick = (): void => listeners.forEach((listener) => listener());
    const timer = setInterval(tick, 1000);
    const foreground = AppState.addEventListener('change', tick);
    return () => {
        clearInterval(timer);
        foreground.remove();
    };
}

function subscribe(listener: () => void): () => void {
    if (!listeners.size) stop = start();
    listeners.add(listener);
    return () => {
        listeners.delete(listener);
        if (!listeners.size) stop?.();
    };
}

/** The present, which changes once a minute. */
export function useNow(): Moment {
    return useSyncExternalStore(subscribe, current);
}

export function useToday(): LocalDate {
    return useSyncExternalStore(subscribe, () => current().date);
}
