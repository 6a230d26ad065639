export type Dice = {
    chance(probability: number): boolean;
    /** Both ends are included. */
    between(least: number, most: number): number;
    pick<T>(items: readonly T[]): T;
};

/** A linear congruential generator: the same seed gives the same throws on every machine. */
export function createDice(seed: number): Dice {
    let state = Math.imul(seed, 0x9e3779b1);
    const next = (): number => {
        state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
        return state / 2 ** 32;
    };
    const between: Dice['between'] = (least, most) => least + Math.floor(next() * (most - least + 1));
    return {
        chance: (probability) => next() < probability,
        between,
        pick: <T>(items: readonly T[]) => items[between(0, items.length - 1)] as T,
    };
}
