import { useCallback } from 'react';

import { say } from '@/src/state/speech';

import { useActiveStudent } from './useActiveStudent';

/** Speaks at the active student's rate. If the device cannot, the text and pictures are shown large. */
export function useSpeech(): (text: string, pictures?: string[]) => void {
    const rate = useActiveStudent()?.speechRate ?? 1;
    return useCallback((text, pictures) => say(text, rate, pictures), [rate]);
}
