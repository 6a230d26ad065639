import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { clearCachedFiles, printHtml, shareFile } from './export';
import { isOutside } from './outside';
import { photoFiles } from './photo-files';

const mockDisk = { files: new Map<string, Uint8Array>(), room: Infinity };

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
    const join = (parts) => parts.map((part) => part.uri ?? part).join('/');
    function File(...parts) {
        const uri = join(parts);
        return {
            uri,
            name: uri.split('/').pop(),
            get exists() {
                return mockDisk.files.has(uri);
            },
            get size() {
                return mockDisk.files.get(uri).length;
            },
            create: () => mockDisk.files.set(uri, new Uint8Array()),
            // As on Android, a full disk cuts a write short without an error.
            write: (bytes) => mockDisk.files.set(uri, bytes.slice(0, mockDisk.room)),
            bytes: async () => mockDisk.files.get(uri),
            delete: () => mockDisk.files.delete(uri),
        };
    }
    function Directory(...parts) {
        const uri = join(parts);
        const list = () =>
            [...mockDisk.files.keys()].filter((path) => path.startsWith(`${uri}/`)).map((path) => File(path));
        return { uri, list, exists: list().length > 0 };
    }
    return { File, Directory, Paths: { cache: 'cache', document: 'documents' } };
});

const paths = () => [...mockDisk.files.keys()];
const bytes = Uint8Array.of(1, 2, 3);

beforeEach(() => {
    mockDisk.files.clear();
    mockDisk.room = Infinity;
    jest.clearAllMocks();
});

test('a PDF is shared under a safe name without locking the app, and only one copy is left', async () => {
    mockDisk.files.set('cache/Print/1.pdf', bytes);
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'cache/Print/1.pdf', numberOfPages: 1 });
    await printHtml('<p>Week</p>', 'Ari/Bo week', 'a4');

    const margins = { top: 36, right: 36, bottom: 36, left: 36 };
    expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>Week</p>', width: 595, height: 842, margins });
    expect(paths()).toEqual(['cache/Exports/Ari Bo week.pdf']);
    expect(shareAsync).toHaveBeenCalledWith(
        paths()[0],
        expect.objectContaining({ mimeType: 'application/pdf' }),
    );
    expect(isOutside()).toBe(true);
});

test('a file that a full disk cut short is neither kept nor shared', async () => {
    mockDisk.room = 2;
    await expect(shareFile({ name: 'week.csv', mimeType: 'text/csv', content: 'a,b' })).rejects.toThrow(
        'out of storage',
    );
    await expect(photoFiles.write('a.jpg', bytes)).rejects.toThrow('out of storage');
    expect(paths()).toEqual([]);
    expect(shareAsync).not.toHaveBeenCalled();
});

test('clearing the cache removes exports and pickers’ copies, and keeps photos and fonts', async () => {
    await photoFiles.write('a.jpg', bytes);
    await shareFile({ name: 'Zoë.csv', mimeType: 'text/csv', content: 'Zoë' });
    for (const path of ['DocumentPicker/backup.zip', 'ImagePicker/b.jpg', 'font.ttf']) {
        mockDisk.files.set(`cache/${path}`, bytes);
    }
    clearCachedFiles();
    expect(paths()).toEqual(['documents/photos/a.jpg', 'cache/font.ttf']);
    expect([await photoFiles.list(), await photoFiles.read('a.jpg')]).toEqual([['a.jpg'], bytes]);
});

test('a photo cannot be written outside its folder', async () => {
    await expect(photoFiles.write('../records/x', bytes)).rejects.toThrow('not the name of a photo');
});
