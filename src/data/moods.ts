import type { MoodFace } from '../types/mood';

/** The five choices, in the order that every screen and report shows them. */
export const moods: readonly MoodFace[] = [
    { mood: 'happy', icon: 'face-laugh-beam', imageUri: 'symbol:happy' },
    { mood: 'okay', icon: 'face-meh', imageUri: 'symbol:okay' },
    { mood: 'sad', icon: 'face-sad-tear', imageUri: 'symbol:sad' },
    { mood: 'angry', icon: 'face-angry', imageUri: 'symbol:angry' },
    { mood: 'tired', icon: 'face-tired', imageUri: 'symbol:tired' },
];
