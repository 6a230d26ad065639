import { create } from 'zustand';

import { speaker } from '../services/speech/current';
import { usePreferences } from './preferences';
import { useSession } from './session';

type Unspoken = { text: string; pictures: string[] };

/** Words that the device could not say, and shows large instead. */
export const useUnspoken = create<{ unspoken?: Unspoken }>(() => ({}));

export function clearUnspoken(): void {
    if (useUnspoken.getState().unspoken) useUnspoken.setState({ unspoken: undefined });
}

// One student's words are not left on screen for the next.
useSession.subscribe((session, before) => {
    if (session.activeStudentId !== before.activeStudentId) clearUnspoken();
});

let latest = 0;

/** Speaks in the chosen voice. It never fails and nothing waits for it. */
export function say(text: string, rate: number, pictures: string[] = []): void {
    if (!text.trim()) return;
    const turn = ++latest;
    const { activeStudentId } = useSession.getState();
    void speaker()
        .speak(text, rate, usePreferences.getState().voiceId)
        .catch(() => false)
        .then((spoken) => {
            if (turn !== latest || activeStudentId !== useSession.getState().activeStudentId) return;
            if (spoken) clearUnspoken();
            else useUnspoken.setState({ unspoken: { text, pictures } });
        });
    // Once speech has failed, the next words show at once instead of after the wait for a voice.
    if (useUnspoken.getState().unspoken) useUnspoken.setState({ unspoken: { text, pictures } });
}
