import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { now } from '@/src/device/clock';
import { usedCard } from '@/src/domain/talk/message';
import { recordTaps } from '@/src/services/talk/record';
import { showError } from '@/src/state/notice';
import type { Card, Tap } from '@/src/types/talk';

const BATCH_MS = 5000;

type TapBatch = { add(studentId: string, card: Card): void; save(): void };

function createBatch(): TapBatch {
    const waiting = new Map<string, Tap[]>();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function save(): void {
        clearTimeout(timer);
        timer = undefined;
        for (const [studentId, taps] of waiting) recordTaps(studentId, taps).catch(showError);
        waiting.clear();
    }

    function add(studentId: string, card: Card): void {
        waiting.set(studentId, [
            ...(waiting.get(studentId) ?? []),
            { card: usedCard(card), date: now().date },
        ]);
        timer ??= setTimeout(save, BATCH_MS);
    }

    return { add, save };
}

/** Counts single taps. They are saved in batches, and at once when the screen or the app is left. */
export function useTapCounter(): TapBatch['add'] {
    const [batch] = useState(createBatch);
    useEffect(() => {
        const subscription = AppState.addEventListener('change', batch.save);
        return () => {
            subscription.remove();
            batch.save();
        };
    }, [batch]);
    return batch.add;
}
