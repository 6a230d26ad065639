import type { Card } from '../../types/talk';

/** Whether the card is the class's or this student's own, hidden or not. */
export function isMeantFor(card: Card, studentId: string | undefined): boolean {
    return !card.studentId || card.studentId === studentId;
}

export function isSeenBy(card: Card, studentId: string): boolean {
    return isMeantFor(card, studentId) && !card.hiddenFor.includes(studentId);
}

/** The cards of one category at their slots, with a gap wherever a slot has none. */
export function slotsOf(cards: readonly Card[]): (Card | undefined)[] {
    const bySlot = new Map(cards.map((card) => [card.slot, card]));
    return Array.from({ length: Math.max(-1, ...bySlot.keys()) + 1 }, (_, slot) => bySlot.get(slot));
}

export function firstFreeSlot(cards: readonly Card[]): number {
    return [...slotsOf(cards), undefined].indexOf(undefined);
}

/** Runs of `size` items. The last run is filled up with gaps, so that every run has the same shape. */
export function runsOf<T>(items: readonly (T | undefined)[], size: number): (T | undefined)[][] {
    return Array.from({ length: Math.ceil(items.length / size) }, (_, run) =>
        Array.from({ length: size }, (_, place) => items[run * size + place]),
    );
}

/** The pages that have something on them. A card's place on its page depends on its slot alone. */
export function pagesOf<T>(slots: readonly (T | undefined)[], size: number): (T | undefined)[][] {
    return runsOf(slots, size).filter((page) => page.some((item) => item !== undefined));
}
