import { requireValid } from '../../domain/forms/fields';
import { firstFreeSlot } from '../../domain/talk/board';
import { cardSchema } from '../../domain/talk/schema';
import { tidyText } from '../../domain/text/words';
import { transact } from '../../storage/current';
import type { Reader, Saved } from '../../types/store';
import type { Card } from '../../types/talk';
import { requireStudent } from '../students/read';
import { requireCategory } from './categories';
import { isCoreWord, readCards } from './read';

/** An empty `speakText` means that the card says its label. */
export type CardForm = Pick<Card, 'label' | 'speakText' | 'imageUri' | 'categoryId' | 'studentId'>;

export function cardFormOf({ label, speakText, imageUri, categoryId, studentId }: Card): CardForm {
    return { label, speakText: speakText === label ? '' : speakText, imageUri, categoryId, studentId };
}

function requireCard(db: Reader, cardId: string): Card {
    const card = readCards(db).find(({ id }) => id === cardId);
    if (!card) throw new Error('That card has been deleted.');
    return card;
}

/** A card keeps its slot. One that is new to a category takes the first free slot there. */
export async function saveCard(form: CardForm, cardId?: string): Promise<Saved<Card>> {
    requireValid(cardSchema, form);
    return transact((db) => {
        const { categoryId, imageUri, studentId } = form;
        const known = cardId ? requireCard(db, cardId) : undefined;
        const stays = known?.categoryId === categoryId;
        requireCategory(db, categoryId);
        if (studentId) requireStudent(db, studentId);
        if (known && isCoreWord(known) && !stays) throw new Error('A core word stays in its category.');
        if (known?.builtIn && studentId) throw new Error('A built-in card belongs to the whole class.');
        const label = tidyText(form.label);
        const card: Card = {
            ...(known ?? { id: db.newId(), builtIn: false, hiddenFor: [] }),
            label,
            speakText: tidyText(form.speakText) || label,
            imageUri,
            categoryId,
            studentId,
            slot: known && stays ? known.slot : firstFreeSlot(readCards(db, categoryId)),
        };
        db.put('cards', card);
        return card;
    });
}

export async function setCardHidden(cardId: string, studentId: string, hidden: boolean): Promise<Saved> {
    return transact((db) => {
        requireStudent(db, studentId);
        const card = requireCard(db, cardId);
        const others = card.hiddenFor.filter((id) => id !== studentId);
        db.put('cards', { ...card, hiddenFor: hidden ? [...others, studentId] : others });
    });
}

export async function deleteCard(cardId: string): Promise<Saved> {
    return transact((db) => {
        const card = requireCard(db, cardId);
        if (isCoreWord(card)) throw new Error('A core word cannot be deleted. Hide it instead.');
        // The mark holds no picture, so that a photo put on the card is no longer in use.
        if (card.builtIn) db.put('cards', { ...card, imageUri: '', deleted: true });
        else db.delete('cards', cardId);
    });
}
