import type { UsedCard } from './talk';
import type { Moment } from './time';

export type Mood = 'happy' | 'okay' | 'sad' | 'angry' | 'tired';

export type MoodEntry = Moment & { id: string; mood: Mood; reason?: UsedCard };

export type MoodRecords = {
    /** By student and month. */
    moods: MoodEntry;
};
