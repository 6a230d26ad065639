import { useRef, useState } from 'react';

import { giveMoodReason, recordMood } from '@/src/services/mood/check-in';
import { perform } from '@/src/state/notice';
import type { MoodEntry, MoodFace } from '@/src/types/mood';
import type { Card } from '@/src/types/talk';
import { useSpeech } from './useSpeech';

const DOUBLE_TAP_MS = 700;

type CheckIn = {
    /** The latest check-in on this visit, once it is saved. */
    saved?: { entry: MoodEntry; face: MoodFace; reason?: Card };
    choose(face: MoodFace): void;
    explain(card: Card): void;
};

export function useCheckIn(studentId: string | undefined): CheckIn {
    const speak = useSpeech();
    const [saved, setSaved] = useState<CheckIn['saved']>();
    const justTapped = useRef<MoodFace>(undefined);

    return {
        saved,
        choose(face) {
            if (!studentId || justTapped.current === face) return;
            justTapped.current = face;
            setTimeout(() => (justTapped.current = undefined), DOUBLE_TAP_MS);
            speak(`I feel ${face.mood}`, [face.imageUri]);
            void perform(async () =>
                setSaved({ face, entry: (await recordMood(studentId, face.mood)).value }),
            );
        },
        explain(reason) {
            if (!studentId || !saved) return;
            speak(reason.speakText, [reason.imageUri]);
            void perform(async () => {
                await giveMoodReason(studentId, saved.entry, reason);
                setSaved((latest) => (latest?.entry === saved.entry ? { ...latest, reason } : latest));
            });
        },
    };
}
