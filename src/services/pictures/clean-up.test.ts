import { openClassroom } from '../../../testing/classroom';
import { memoryBackend } from '../../storage/memory';
import { removeUnusedPhotos } from './clean-up';
import { loadPrintablePictures } from './printable';

const mockPhotos = new Set<string>();
jest.mock('../../device/export', () => ({}));
jest.mock('../../device/photo-files', () => ({
    photoFiles: {
        list: async () => [...mockPhotos],
        read: async (name: string) => (mockPhotos.has(name) ? Uint8Array.of(1, 2, 3) : undefined),
        remove: async (name: string) => mockPhotos.delete(name),
    },
}));

async function classWithPhotos() {
    mockPhotos.clear();
    for (const name of ['avatar.jpg', 'history.png', 'unused.jpg']) mockPhotos.add(name);
    const backend = memoryBackend();
    const { repository, addStudent, now } = openClassroom('2027-01-04', '08:00', backend);
    await addStudent('Ari', { avatarUri: 'photo:avatar.jpg' });
    const cards = [{ cardId: 'deleted', label: 'Rex', imageUri: 'photo:history.png' }];
    await repository.put('messages/id1/2027-01', { ...now(), id: 'm', text: 'Rex', cards });
    return backend;
}

test('only a photo that neither a record nor history uses is removed', async () => {
    openClassroom('2027-01-05', '08:00', await classWithPhotos());
    await removeUnusedPhotos();
    expect([...mockPhotos]).toEqual(['avatar.jpg', 'history.png']);
});

test('nothing is removed while any history cannot be read', async () => {
    const backend = await classWithPhotos();
    const read = (name) =>
        name.startsWith('messages') ? Promise.reject(new Error('Damaged')) : backend.read(name);
    openClassroom('2027-01-05', '08:00', { ...backend, read });
    await expect(removeUnusedPhotos()).rejects.toThrow('Damaged');
    expect(mockPhotos.size).toBe(3);
});

test('printed pictures are inline, and a missing one keeps its place', async () => {
    await classWithPhotos();
    const draw = await loadPrintablePictures([
        'photo:history.png',
        'photo:gone.jpg',
        'emoji:1F98A',
        'symbol:art',
    ]);
    expect(draw('photo:history.png', 40)).toContain('src="data:image/png;base64,AQID"');
    for (const uri of ['emoji:1F98A', 'symbol:art'])
        expect(draw(uri, 40)).toMatch(/^<svg [^>]*width="40".*<path/);
    expect(draw('photo:gone.jpg', 40)).toBe('<svg aria-hidden="true" width="40" height="40" ></svg>');
});
