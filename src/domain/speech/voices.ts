import type { Voice } from '../../types/device';

export type SystemVoice = {
    identifier: string;
    name: string;
    language: string;
    localService?: boolean;
    isDefault?: boolean;
};

function staysOnDevice({ identifier, localService }: SystemVoice, platform: string): boolean {
    if (platform === 'web') return localService === true;
    return platform !== 'android' || !identifier.includes('network');
}

/** The voices that send nothing away, best first. The built-in words are English, so English leads. */
export function privateVoices(voices: readonly SystemVoice[], platform: string, locale: string): Voice[] {
    const region = locale.startsWith('en-') ? locale.slice(0, 5) : 'en-US';
    const languageOf = (voice: SystemVoice): string => voice.language.replaceAll('_', '-');
    const rank = (voice: SystemVoice): number =>
        (languageOf(voice).startsWith('en') ? 8 : 0) +
        (voice.isDefault ? 4 : 0) +
        (languageOf(voice) === region ? 2 : 0) +
        (voice.identifier.endsWith('-local') ? 1 : 0);
    return voices
        .filter((voice) => staysOnDevice(voice, platform))
        .sort((a, b) => rank(b) - rank(a) || a.name.localeCompare(b.name))
        .map((voice) => ({ id: voice.identifier, name: voice.name, language: languageOf(voice) }));
}

/** iOS speeds up about three times as steeply above normal as the other platforms do. */
export function engineRate(rate: number, platform: string): number {
    return platform === 'ios' && rate > 1 ? 1 + (rate - 1) / 3 : rate;
}

/** Apple's voices, in a browser too, read a lone capital as "capital I". Only speech is changed. */
export function engineText(text: string): string {
    return /^\s*[A-Z]\s*$/.test(text) ? text.toLowerCase() : text;
}
