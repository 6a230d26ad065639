import type { File } from 'expo-file-system';

/** Android does not report a write that a full disk cut short, so the size is checked. */
export async function writeWholeFile(file: File, content: string | Uint8Array): Promise<void> {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    try {
        file.create({ intermediates: true, overwrite: true });
        await file.write(bytes);
        if (file.size !== bytes.length) throw new Error('The device is out of storage space.');
    } catch (error) {
        if (file.exists) file.delete();
        throw error;
    }
}
