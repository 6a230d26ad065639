import type { Card, UsedCard } from '../../types/talk';

export const STRIP_LIMIT = 20;

export function usedCard({ id, label, imageUri }: Card): UsedCard {
    return { cardId: id, label, imageUri };
}

/** The sentence that a row of cards says. */
export function sentenceOf(cards: readonly Card[]): string {
    return cards.map((card) => card.speakText).join(' ');
}

/** A full strip stays as it is. */
export function addToStrip(strip: readonly Card[], card: Card): readonly Card[] {
    return strip.length < STRIP_LIMIT ? [...strip, card] : strip;
}
