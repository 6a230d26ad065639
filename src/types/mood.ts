import type { UsedCard } from './talk';
import type { Moment } from './time';

export type Mood = 'happy' | 'okay' | 'sad' | 'angry' | 'tired';

type MoodIcon = 'face-laugh-beam' | 'face-meh' | 'face-sad-tear' | 'face-angry' | 'face-tired';

/** `icon` is a FontAwesome 6 name for screens, and `imageUri` a picture for print. */
export type MoodFace = { mood: Mood; icon: MoodIcon; imageUri: string };

export type MoodEntry = Moment & { id: string; mood: Mood; reason?: UsedCard };

export type MoodRecords = {
    /** By student and month. */
    moods: MoodEntry;
};
