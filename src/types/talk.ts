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
};

/** A card as it was when it was used, so that later edits leave reports alone. */
export type UsedCard = { cardId: string; label: string; imageUri: string };

export type CommunicationEvent = Moment & { id: string; cards: UsedCard[]; text: string };

/** How often one card was tapped on one date. */
export type CardTaps = UsedCard & { id: string; date: LocalDate; count: number };

/** The first date on which a student tapped or spoke a card. Its id is the card's. */
export type FirstUse = { id: string; date: LocalDate };

export type TalkRecords = {
    categories: Category;
    cards: Card;
    /** By student and month. */
    messages: CommunicationEvent;
    /** By student and month. */
    taps: CardTaps;
    /** By student. */
    firstUses: FirstUse;
};

export type TalkRoutes = { AacManager: undefined };
