import type { LocalDate, Moment } from './time';

export type Category = { id: string; name: string; color: string; order: number; builtIn: boolean };

export type Card = {
    id: string;
    categoryId: string;
    label: string;
    speakText: string;
    imageUri: string;
    builtIn: boolean;
    hiddenFor: string[];
    /** The card's place in its category. It stays the same when other cards are hidden or deleted. */
    slot: number;
    /** Set on a card that only one student sees. */
    studentId?: string;
    /** A built-in card comes from the app's data, so deleting one stores this mark over it. */
    deleted?: boolean;
};

/** A card as it was when it was used, so that later edits leave reports alone. */
export type UsedCard = { cardId: string; label: string; imageUri: string };

export type CommunicationEvent = Moment & { id: string; cards: UsedCard[]; text: string };

/** How often one card was tapped on one date. */
export type CardTaps = UsedCard & { id: string; date: LocalDate; count: number };

/** The first date on which a student tapped or spoke a card. Its id is the card's. */
export type FirstUse = { id: string; date: LocalDate };

/** One tap of a card that has not been saved yet. */
export type Tap = { card: UsedCard; date: LocalDate };

/** A category with its cards by slot. An undefined slot is a gap. */
export type BoardTab = { category: Category; slots: (Card | undefined)[] };

export type TalkRecords = {
    /** Staff's own categories, and their edits of the built-in ones. */
    categories: Category;
    /** Staff's own cards, and their edits of the built-in ones. */
    cards: Card;
    /** By student and month. */
    messages: CommunicationEvent;
    /** By student and month. */
    taps: CardTaps;
    /** By student. */
    firstUses: FirstUse;
};

export type TalkRoutes = { AacManager: undefined };
