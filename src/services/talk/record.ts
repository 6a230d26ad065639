import { sentenceOf, STRIP_LIMIT, usedCard } from '../../domain/talk/message';
import { ofMonth, ofStudent } from '../../storage/collections';
import { transact } from '../../storage/current';
import type { Draft, Saved } from '../../types/store';
import type { Card, Tap } from '../../types/talk';
import type { LocalDate } from '../../types/time';
import { requireStudent } from '../students/read';

function noteFirstUse(db: Draft, studentId: string, cardId: string, date: LocalDate): void {
    const collection = ofStudent('firstUses', studentId);
    const first = db.get(collection, cardId);
    if (!first || date < first.date) db.put(collection, { id: cardId, date });
}

/** Saves what Speak said. An empty strip saves nothing. */
export async function recordMessage(studentId: string, cards: readonly Card[]): Promise<Saved> {
    return transact((db) => {
        requireStudent(db, studentId);
        if (cards.length > STRIP_LIMIT) throw new Error(`A sentence can have up to ${STRIP_LIMIT} cards.`);
        if (!cards.length) return;
        db.put(ofMonth('messages', studentId, db.now.date), {
            ...db.now,
            id: db.newId(),
            cards: cards.map(usedCard),
            text: sentenceOf(cards),
        });
        for (const card of cards) noteFirstUse(db, studentId, card.id, db.now.date);
    });
}

/** Adds a batch of single taps to each card's count for the day. */
export async function recordTaps(studentId: string, taps: readonly Tap[]): Promise<Saved> {
    return transact((db) => {
        requireStudent(db, studentId);
        for (const { card, date } of taps) {
            const collection = ofMonth('taps', studentId, date);
            const id = `${date} ${card.cardId}`;
            db.put(collection, { ...card, id, date, count: (db.get(collection, id)?.count ?? 0) + 1 });
            noteFirstUse(db, studentId, card.cardId, date);
        }
    });
}
