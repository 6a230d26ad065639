import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { engineRate, engineText, privateVoices } from '../domain/speech/voices';
import type { Speaker, Voice } from '../types/device';

const startMs = 2000;
// A browser with no voices never answers. Android's engine can take seconds to start.
const listMs = Platform.OS === 'web' ? 400 : 2000;

function within<T>(ms: number, job: Promise<T>, otherwise: T): Promise<T> {
    return new Promise((resolve) => {
        const timer = setTimeout(() => resolve(otherwise), ms);
        void job.then(resolve, () => resolve(otherwise)).finally(() => clearTimeout(timer));
    });
}

/** The device's own voices, through expo-speech. */
export function createSpeaker(): Speaker {
    let known: Voice[] = [];
    let latest = 0;

    async function listVoices(): Promise<Voice[]> {
        const { locale } = new Intl.DateTimeFormat().resolvedOptions();
        known = privateVoices(await Speech.getAvailableVoicesAsync(), Platform.OS, locale);
        return known;
    }

    const voices = (): Promise<Voice[]> => within(listMs, listVoices(), []);

    function start(text: string, rate: number, voice: string | undefined): Promise<boolean> {
        return new Promise((resolve) => {
            // expo-speech queues, and a child who taps fast must hear the last card at once.
            Speech.stop().catch(() => undefined);
            Speech.speak(engineText(text), {
                rate: engineRate(rate, Platform.OS),
                voice,
                onStart: () => resolve(true),
                onDone: () => resolve(true),
                onError: () => resolve(false),
            });
        });
    }

    async function speak(text: string, rate: number, wanted?: string): Promise<boolean> {
        const turn = ++latest;
        // Listing is slow on a phone. In a browser it is instant, and a stale id could pick a network voice.
        const available = known.length && Platform.OS !== 'web' ? known : await voices();
        if (turn !== latest) return true;
        if (!available.length) return false;

        const chosen = available.find(({ id }) => id === wanted);
        // Only on iOS is the system's default voice sure to be on the device.
        const standard = Platform.OS === 'ios' ? undefined : available[0]?.id;
        const started = await within(startMs, start(text, rate, chosen?.id ?? standard), false);
        if (turn !== latest) return true;
        if (!started) void voices();
        return started && (!wanted || !!chosen);
    }

    return { speak, voices };
}
