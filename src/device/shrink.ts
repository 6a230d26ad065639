import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { resizeOf } from '../domain/pictures/size';
import type { PickedPhoto, SmallPhoto } from '../types/pictures';
import { readTemporary, removeTemporary } from './camera';

/** Even a small photo is encoded afresh, which drops its location. No temporary copy is left. */
export async function shrinkPhoto({ uri, png }: PickedPhoto): Promise<SmallPhoto> {
    const copies = [uri];
    const bitmaps: { release(): void }[] = [];
    try {
        const context = ImageManipulator.manipulate(uri);
        bitmaps.push(context);
        // The picker's own measurements can ignore the photo's rotation.
        let image = await context.renderAsync();
        bitmaps.push(image);
        const resize = resizeOf(image.width, image.height);
        if (resize) {
            image = await context.resize(resize).renderAsync();
            bitmaps.push(image);
        }
        const saved = await image.saveAsync({
            format: png ? SaveFormat.PNG : SaveFormat.JPEG,
            compress: 0.8,
        });
        copies.push(saved.uri);
        return { bytes: await readTemporary(saved.uri), extension: png ? 'png' : 'jpg' };
    } catch (cause) {
        throw new Error('That file cannot be read as a picture. Choose a JPEG or PNG photo.', { cause });
    } finally {
        for (const bitmap of bitmaps) bitmap.release();
        for (const copy of copies) removeTemporary(copy);
    }
}
