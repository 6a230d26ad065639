import drawings from '../../data/symbols/drawings.generated.json';
import type { Pickable } from '../../types/pictures';

const symbols = new Map<string, string>(Object.entries(drawings));
let library: Pickable[] | undefined;

/** The SVG of a symbol, or of an emoji once the library has loaded. */
export function drawingOf(uri: string): string | undefined {
    return symbols.get(uri);
}

/** The library is megabytes, so it loads only when the picker opens or a saved picture needs it. */
export async function loadLibrary(): Promise<Pickable[]> {
    if (!library) {
        const { emojiLibrary } = await import('../../data/symbols/library');
        for (const { imageUri, svg } of emojiLibrary) symbols.set(imageUri, svg);
        library = emojiLibrary;
    }
    return library;
}
