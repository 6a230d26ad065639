import type { Pickable } from '../types/pictures';
import words from './symbols/words.generated.json';

export type WordGroup = 'core' | 'school' | 'feelings' | 'food' | 'people' | 'places' | 'actions' | 'rewards';

export type PartOfSpeech =
    | 'pronoun'
    | 'determiner'
    | 'verb'
    | 'negation'
    | 'adjective'
    | 'social'
    | 'adverb'
    | 'preposition'
    | 'question'
    | 'noun'
    | 'person';

export type Word = Pickable & { group: WordGroup; partOfSpeech: PartOfSpeech; universalCore: boolean };

/** The words that ship with the app. To change them, edit assets/symbols and run `npm run symbols`. */
export const vocabulary = words as readonly Word[];
