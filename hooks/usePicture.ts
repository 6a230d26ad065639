import { useEffect, useState } from 'react';

import { photoAddress } from '@/src/device/photo-files';
import { parsePicture } from '@/src/domain/pictures/uri';
import { drawingOf, loadLibrary } from '@/src/services/pictures/drawings';

/** Neither field is set for a picture that cannot be found. */
type Found = { svg?: string; address?: string };

async function find(uri: string): Promise<Found> {
    const picture = parsePicture(uri);
    if (picture?.kind === 'photo') return { address: await photoAddress(picture.name) };
    if (picture?.kind === 'emoji') await loadLibrary();
    return { svg: drawingOf(uri) };
}

/** What to draw for a picture: a symbol at once, anything else once it has loaded. */
export function usePicture(uri: string): Found | undefined {
    const [loaded, setLoaded] = useState<Found & { uri: string }>();
    const svg = drawingOf(uri);

    useEffect(() => {
        if (svg) return;
        let wanted = true;
        void find(uri)
            .catch(() => ({}))
            .then((found) => wanted && setLoaded({ ...found, uri }));
        return () => {
            wanted = false;
        };
    }, [uri, svg]);

    if (svg) return { svg };
    return loaded?.uri === uri ? loaded : undefined;
}
