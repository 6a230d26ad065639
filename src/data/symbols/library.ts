import type { Pickable } from '../../types/pictures';
import library from './library.generated.json';

/** Import this only through `loadLibrary`, which keeps it out of start-up. */
export const emojiLibrary: (Pickable & { svg: string })[] = library;
