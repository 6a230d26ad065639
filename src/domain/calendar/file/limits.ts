export const MOST_BYTES = 5 * 1024 * 1024;
export const MOST_DATES = 20_000;

export function requireSize(size: number): void {
    if (size > MOST_BYTES) throw new Error('This file is over 5 MB. Export one school year and try again.');
}

export function requireRoom(dateCount: number): void {
    if (dateCount > MOST_DATES) {
        throw new Error('This file has over 20,000 dates. Export one school year and try again.');
    }
}
