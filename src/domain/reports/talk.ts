import type { CardUse, ReportDay, TalkSummary } from '../../types/reports';
import type { FirstUse } from '../../types/talk';
import { groupsOf, sumOf } from './tally';

export const TOP_CARDS = 10;

function cardUses(days: readonly ReportDay[]): CardUse[] {
    const sightings = days.flatMap(({ date, messages, taps }) => [
        ...taps.map((card) => ({ card, date, inMessages: 0, taps: card.count })),
        ...messages.flatMap(({ cards }) => cards.map((card) => ({ card, date, inMessages: 1, taps: 0 }))),
    ]);
    return [...groupsOf(sightings, ({ card }) => card.cardId)]
        .map(([cardId, group]) => {
            const { label, imageUri } = (group.at(-1) ?? group[0]).card;
            const daily = [...groupsOf(group, ({ date }) => date).values()].map((ofDay) => ({
                inMessages: sumOf(ofDay, (seen) => seen.inMessages),
                taps: sumOf(ofDay, (seen) => seen.taps),
            }));
            return {
                cardId,
                label,
                imageUri,
                inMessages: sumOf(daily, (day) => day.inMessages),
                taps: sumOf(daily, (day) => day.taps),
                uses: sumOf(daily, (day) => Math.max(day.inMessages, day.taps)),
                days: daily.length,
            };
        })
        .sort((a, b) => b.inMessages - a.inMessages || b.taps - a.taps || a.label.localeCompare(b.label));
}

export function summariseTalk(days: readonly ReportDay[], firstUses: readonly FirstUse[]): TalkSummary {
    const lengths = days.flatMap((day) => day.messages.map((message) => message.cards.length));
    const dates = new Set(days.map((day) => day.date));
    const firstUsed = new Set(firstUses.filter((use) => dates.has(use.date)).map((use) => use.id));
    const cards = cardUses(days);
    return {
        messages: lengths.length,
        taps: sumOf(days, (day) => day.tapCount),
        cards,
        newCards: cards.filter((card) => firstUsed.has(card.cardId)),
        meanLength: lengths.length ? Math.round((10 * sumOf(lengths, Number)) / lengths.length) / 10 : null,
        longest: lengths.reduce((most, length) => Math.max(most, length), 0),
    };
}
