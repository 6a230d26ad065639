import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedDocument } from '../types/device';
import { whileOutside } from './outside';

/** Any file can be chosen, because providers report types unreliably. Judge it by size and content. */
export async function pickDocument(): Promise<PickedDocument | undefined> {
    const { assets } = await whileOutside(() =>
        getDocumentAsync({ type: '*/*', copyToCacheDirectory: true }),
    );
    const asset = assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return { name: asset.name, size: file.size, text: () => file.text(), bytes: () => file.bytes() };
}
