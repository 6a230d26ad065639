import { usedCard } from '../../domain/talk/message';
import { ofMonth } from '../../storage/collections';
import { transact } from '../../storage/current';
import type { Mood, MoodEntry } from '../../types/mood';
import type { Saved } from '../../types/store';
import type { Card } from '../../types/talk';
import { requireStudent } from '../students/read';

export async function recordMood(studentId: string, mood: Mood): Promise<Saved<MoodEntry>> {
    return transact((db) => {
        requireStudent(db, studentId);
        const entry: MoodEntry = { ...db.now, id: db.newId(), mood };
        db.put(ofMonth('moods', studentId, entry.date), entry);
        return entry;
    });
}

/** Updates the same entry, so that a reason never counts as a second check-in. */
export async function giveMoodReason(studentId: string, entry: MoodEntry, card: Card): Promise<Saved> {
    return transact((db) => {
        const collection = ofMonth('moods', studentId, entry.date);
        const saved = db.get(collection, entry.id);
        if (!saved) throw new Error('That check-in is no longer here.');
        db.put(collection, { ...saved, reason: usedCard(card) });
    });
}
