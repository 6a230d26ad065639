import { categoryColors } from '../theme/category-colors';
import type { Card, Category } from '../types/talk';
import { vocabulary } from './vocabulary';

export const CORE = 'core';

export const FEELINGS = 'feelings';

export const builtInCategories: readonly Category[] = [
    { id: CORE, name: 'Core', color: categoryColors.Yellow },
    { id: FEELINGS, name: 'Feelings', color: categoryColors.Pink },
    { id: 'food', name: 'Food', color: categoryColors.Orange },
    { id: 'people', name: 'People', color: categoryColors.Purple },
    { id: 'actions', name: 'Actions', color: categoryColors.Green },
    { id: 'places', name: 'Places', color: categoryColors.Teal },
    { id: 'school', name: 'School', color: categoryColors.Blue },
    { id: 'rewards', name: 'Fun', color: categoryColors.Gray },
].map((category, order) => ({ ...category, order, builtIn: true }));

/** A category that staff add shows its first card on its tab. */
export const tabPictures: Partial<Record<string, string>> = {
    [CORE]: 'symbol:talk',
    [FEELINGS]: 'symbol:feel',
    food: 'symbol:lunch',
    people: 'symbol:family',
    actions: 'symbol:run',
    places: 'symbol:park',
    school: 'symbol:school',
    rewards: 'symbol:balloon',
};

/** These open Core, so that they are on its first page on the smallest phone. */
const firstWords = [
    ...['I', 'want', 'more', 'help'],
    ...['yes', 'no', 'snack', 'bathroom'],
    ...['you', 'go', 'stop', 'finished'],
    ...['like', "don't like", 'not', 'break'],
];

function wordsOf(categoryId: string): (typeof vocabulary)[number][] {
    const rest = vocabulary.filter((word) => word.group === categoryId && !firstWords.includes(word.label));
    if (categoryId !== CORE) return rest;
    return [...firstWords.flatMap((label) => vocabulary.filter((word) => word.label === label)), ...rest];
}

/** Students learn where a card is, so a new word goes at the end of its group in the vocabulary. */
export const builtInCards: readonly Card[] = builtInCategories.flatMap(({ id: categoryId }) =>
    wordsOf(categoryId).map(({ label, imageUri }, slot) => ({
        id: imageUri.replace('symbol:', 'word-'),
        categoryId,
        label,
        speakText: label,
        imageUri,
        builtIn: true,
        hiddenFor: [],
        slot,
    })),
);
