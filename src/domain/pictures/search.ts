import type { Pickable } from '../../types/pictures';

function wordsOf(text: string): string[] {
    return text
        .normalize('NFD')
        .toLowerCase()
        .replace(/['’\u0300-\u036f]/g, '')
        .split(/[\s,.:;!?()“”"&/-]+/)
        .filter(Boolean);
}

const singular = (word: string): string => (word.length > 3 ? word.replace(/s$/, '') : word);

function rankOf({ label, keywords }: Pickable, wanted: string[]): number {
    const named = wordsOf(label);
    const holds = (words: string[]): boolean =>
        wanted.every((part) => words.some((word) => word.startsWith(singular(part))));
    if (named.join() === wanted.join()) return 0;
    if (holds(named)) return 1;
    return holds([...named, ...wordsOf(keywords.join(' '))]) ? 2 : -1;
}

/** Pictures that match every word typed: the exact name first, then other names, then keywords. */
export function searchPictures(pictures: readonly Pickable[], search: string): Pickable[] {
    const wanted = wordsOf(search);
    const ranks: Pickable[][] = [[], [], []];
    if (wanted.length) for (const picture of pictures) ranks[rankOf(picture, wanted)]?.push(picture);
    return ranks.flat();
}
