import { AppState } from 'react-native';

import { clearCachedFiles } from '../device/export';
import { speakInSilentMode } from '../device/silent-switch';
import { removeUnusedPhotos } from './pictures/clean-up';
import { rescuePhoto } from './pictures/photos';
import { speaker } from './speech/current';

let started = false;

/** None of this may stop the app. Whatever fails is tried again at the next launch. */
async function attempt(job: () => unknown): Promise<void> {
    await Promise.allSettled([Promise.resolve().then(job)]);
}

function readySpeech(): void {
    void attempt(speakInSilentMode);
    void attempt(() => speaker().voices());
}

/** Call this once the records are open. */
export function startBackgroundWork(): void {
    if (started) return;
    started = true;
    readySpeech();
    // The audio mode and the installed voices can both change while the app is away.
    AppState.addEventListener('change', (state) => state === 'active' && readySpeech());
    void attempt(rescuePhoto).then(() => attempt(clearCachedFiles));
    void attempt(removeUnusedPhotos);
}
