import type { Mood } from '../../src/types/mood';

export const people: [name: string, avatar: string][] = [
    ['Ari', '1F98A'],
    ['Bo', '1F43C'],
    ['Camila', '1F98B'],
    ['Dev', '1F42F'],
    ['Émile', '1F438'],
    ['Fatima', '1F430'],
    ['Gus', '1F436'],
    ['Hana', '1F431'],
    ['Isaiah', '1F981'],
    ['Jun', '1F427'],
    ['Keira', '1F984'],
    ['Maximiliano Hernández-Oyelaran', '1F422'],
];

/** What takes Music's place on Day 2, 3, 4 and so on. */
export const specials = ['Art', 'PE', 'Library', 'Computer', 'Dance'];

/** A student's messages come from the first few, so the short ones lead. Each item is a card's label. */
export const sentences = [
    ['more'],
    ['help'],
    ['break'],
    ['bathroom'],
    ['want', 'snack'],
    ['finished'],
    ['I', 'want', 'snack'],
    ['more', 'bubbles'],
    ['I', 'want', 'water'],
    ['too loud'],
    ['I', 'like', 'music'],
    ['go', 'outside'],
    ['my turn', 'please'],
    ['I', 'feel', 'tired'],
    ['where', 'mom'],
    ['I', "don't like", 'that'],
    ['I', 'want', 'play', 'ball'],
    ['can', 'you', 'help', 'please'],
];

export const moodReasons: Record<Mood, string[]> = {
    happy: ['excited', 'proud', 'silly'],
    okay: ['calm', 'bored'],
    sad: ['hurt', 'worried'],
    angry: ['too loud', 'frustrated'],
    tired: ['hungry', 'sick'],
};

export const rewards = [
    { name: 'Sticker', imageUri: 'symbol:sticker', cost: 10 },
    { name: 'Bubbles', imageUri: 'symbol:bubbles', cost: 20 },
    { name: 'Tablet time', imageUri: 'symbol:tablet-time', cost: 30 },
    { name: 'Prize box', imageUri: 'symbol:prize-box', cost: 60 },
];

export const praise = ['Helped a friend', 'Waited calmly', 'Tried something new', 'Asked for a break'];

export const familyNotes = [
    'Joined in at circle time and stayed to the end.',
    'Used the board to ask for a break. Please praise this at home too.',
    'Coped well when the day changed.',
];
