import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { privateVoices } from '../domain/speech/voices';
import { createSpeaker } from './speaker';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(), getAvailableVoicesAsync: jest.fn() }));

const engine = jest.mocked(Speech);
const voice = (identifier: string, language = 'en-US') => ({ identifier, name: identifier, language });
const installed = [voice('de-local', 'de-DE'), voice('en-language'), voice('en-local')];
const ios = Platform.OS === 'ios';

async function outcome(speaking: Promise<boolean>) {
    await jest.advanceTimersByTimeAsync(5000);
    return speaking;
}

beforeEach(() => {
    jest.useFakeTimers();
    engine.stop.mockReset().mockResolvedValue();
    engine.speak.mockReset().mockImplementation((_, options) => options.onStart());
    engine.getAvailableVoicesAsync.mockReset().mockResolvedValue(installed);
});

test('once the voices are known, a tap stops earlier speech and speaks without waiting', async () => {
    const speaker = createSpeaker();
    await speaker.voices();
    const speaking = speaker.speak('I', 1.6, 'en-language');
    expect(engine.stop.mock.invocationCallOrder[0]).toBeLessThan(engine.speak.mock.invocationCallOrder[0]);
    const [text, options] = engine.speak.mock.calls[0];
    expect([text, options.voice]).toEqual(['i', 'en-language']);
    expect(options.rate).toBeCloseTo(ios ? 1.2 : 1.6);
    expect(await outcome(speaking)).toBe(true);
});

test('no voices is a failure, and is not remembered', async () => {
    const speaker = createSpeaker();
    engine.getAvailableVoicesAsync.mockResolvedValueOnce([]);
    expect(await outcome(speaker.speak('snack', 1))).toBe(false);
    expect(engine.speak).not.toHaveBeenCalled();
    expect(await outcome(speaker.speak('snack', 1))).toBe(true);
});

test.each([
    ['the list hangs', () => engine.getAvailableVoicesAsync.mockReturnValue(new Promise(() => undefined))],
    ['the list fails', () => engine.getAvailableVoicesAsync.mockRejectedValue(new Error('No engine'))],
    ['the voice hangs', () => engine.speak.mockImplementation(() => undefined)],
    ['the voice fails', () => engine.speak.mockImplementation((_, options) => options.onError(new Error()))],
])('the text is to be shown when %s', async (_, breakEngine) => {
    breakEngine();
    expect(await outcome(createSpeaker().speak('snack', 1))).toBe(false);
});

test('a removed voice is replaced by one on the device, and reported', async () => {
    expect(await outcome(createSpeaker().speak('snack', 1, 'gone'))).toBe(false);
    expect(engine.speak.mock.calls[0][1].voice).toBe(ios ? undefined : 'en-local');
});

test('fast taps do not pile up, and being cut off is no failure', async () => {
    const speaker = createSpeaker();
    const taps = ['want', 'more', 'snack'].map((text) => speaker.speak(text, 1));
    expect(await Promise.all(taps.map(outcome))).toEqual([true, true, true]);
    expect(engine.speak.mock.calls.map(([text]) => text)).toEqual(['snack']);
});

test('network voices are never offered', () => {
    const ids = (voices, platform: string) => privateVoices(voices, platform, 'en-GB').map(({ id }) => id);
    const android = [voice('gb-network', 'en-GB'), voice('us-local'), voice('gb-local', 'en-GB')];
    expect(ids(android, 'android')).toEqual(['gb-local', 'us-local']);
    const web = [
        voice('unknown'),
        { ...voice('cloud'), localService: false },
        { ...voice('own'), localService: true },
    ];
    expect(ids(web, 'web')).toEqual(['own']);
});
