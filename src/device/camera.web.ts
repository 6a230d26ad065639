import type { PhotoPick, PhotoSource, PickedPhoto } from '../types/pictures';
import { chooseFile } from './choose-file.web';

// expo-image-picker always reports the camera as granted on the web, so the browser is asked directly.
async function cameraDenied(): Promise<boolean> {
    try {
        return (await navigator.permissions.query({ name: 'camera' })).state === 'denied';
    } catch {
        return false;
    }
}

export async function pickPhoto(source: PhotoSource): Promise<PhotoPick> {
    if (source === 'camera' && (await cameraDenied())) return { outcome: 'denied', needsSettings: false };
    const file = await chooseFile({
        accept: 'image/*',
        ...(source === 'camera' && { capture: 'environment' }),
    });
    if (!file) return { outcome: 'cancelled' };
    // Any format that can be transparent is kept as PNG, since JPEG would turn its background black.
    const png = /png|gif|webp|svg/.test(file.type);
    return { outcome: 'picked', photo: { uri: URL.createObjectURL(file), png } };
}

export async function interruptedPhoto(): Promise<PickedPhoto | undefined> {
    return undefined;
}

export async function readTemporary(uri: string): Promise<Uint8Array> {
    return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

export function removeTemporary(uri: string): void {
    URL.revokeObjectURL(uri);
}
