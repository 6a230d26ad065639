import type { UsedCard } from './talk';
import type { Moment } from './time';

export type Mood = 'happy' | 'okay' | 'sad' | 'angry' | 'tired';

/** `icon` is a FontAwesome 6 name for screens, and `imageUri` a picture for print. */
export type MoodFace = { mood: Mood; icon: string; imageUri: string };

export type MoodEntry = Moment & { id: string; mood: Mood; reason?: UsedCard };

export type MoodRecords = {
    /** By student and month. */
    moods: MoodEntry;
};
