import type { Mood, MoodEntry } from '../../types/mood';
import type { MoodCount, MoodSummary } from '../../types/reports';
import { groupsOf } from './tally';

const MOODS: Mood[] = ['happy', 'okay', 'sad', 'angry', 'tired'];

const TIMES_OF_DAY = [
    { label: 'Before 10', from: '00:00', until: '10:00' },
    { label: '10 to noon', from: '10:00', until: '12:00' },
    { label: 'Noon to 2', from: '12:00', until: '14:00' },
    { label: 'After 2', from: '14:00', until: '24:00' },
];

export function countMoods(entries: readonly MoodEntry[]): MoodCount[] {
    return MOODS.map((mood) => ({ mood, count: entries.filter((entry) => entry.mood === mood).length }));
}

export function summariseMoods(entries: readonly MoodEntry[]): MoodSummary {
    const explained = entries.flatMap(({ mood, reason }) => (reason ? [{ ...reason, mood }] : []));
    return {
        total: entries.length,
        counts: countMoods(entries),
        byTime: TIMES_OF_DAY.map(({ label, from, until }) => ({
            label,
            counts: countMoods(entries.filter(({ time }) => from <= time && time < until)),
        })),
        reasons: [...groupsOf(explained, ({ mood, cardId }) => `${mood} ${cardId}`).values()]
            .map((group) => ({ ...group[0], count: group.length }))
            .sort((a, b) => b.count - a.count),
    };
}
