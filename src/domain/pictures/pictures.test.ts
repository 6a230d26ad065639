import fc from 'fast-check';

import { starterAvatars } from '../../data/avatars';
import drawings from '../../data/symbols/drawings.generated.json';
import { pictureGroups } from '../../data/picture-groups';
import { emojiLibrary } from '../../data/symbols/library';
import { vocabulary } from '../../data/vocabulary';
import { searchPictures } from './search';
import { resizeOf } from './size';
import { parsePicture, photosIn, symbolUri } from './uri';

const all = [...vocabulary, ...emojiLibrary];

test('every word has its own drawing, and every picture is in one of the picker’s groups', () => {
    expect([...vocabulary.map(({ label }) => symbolUri(label)), ...starterAvatars]).toEqual(
        Object.keys(drawings),
    );
    expect(vocabulary.filter(({ universalCore }) => universalCore)).toHaveLength(36);
    const groups: string[] = pictureGroups.flatMap((group) => group.groups);
    expect(all.filter(({ group }) => !groups.includes(group))).toEqual([]);
});

test('drawings are plain shapes that need no script, stylesheet or other file', () => {
    const svgs = [...Object.values(drawings), ...emojiLibrary.map(({ svg }) => svg)];
    expect(svgs.filter((svg) => !/^<svg [^>]*viewBox=/.test(svg))).toEqual([]);
    expect(svgs.filter((svg) => /<script|<style|<image|href='[^#]|paint-order/.test(svg))).toEqual([]);
});

test.each([
    ['lunch', 'symbol:lunch'],
    ['  CIRCLE ti', 'symbol:circle-time'],
    ['don’t like', 'symbol:dont-like'],
    ['toilet', 'emoji:1F6BD'],
    ['apples', 'symbol:apple'],
    ['fox', 'emoji:1F98A'],
    ['pinata', 'emoji:1FA85'],
])('searching for "%s" finds %s first', (search, uri) => {
    expect(searchPictures(all, search)[0]?.imageUri).toBe(uri);
});

test.each(['', '(', '[a-z]+', 'zzzz', 'pistol', 'weapon', 'sexy', 'beer', 'cigarette', 'middle finger'])(
    'searching for "%s" finds nothing',
    (search) => expect(searchPictures(all, search).map(({ label }) => label)).toEqual([]),
);

test.each([
    [4032, 3024, { width: 512 }],
    [3024, 4032, { height: 512 }],
    [513, 513, { width: 512 }],
    [512, 512, undefined],
    [40, 30, undefined],
])('a photo of %i by %i is resized by %j', (width, height, resize) => {
    expect(resizeOf(width, height)).toEqual(resize);
});

test('a photo’s name never leads out of its folder', () => {
    const name = fc
        .array(fc.constantFrom('..', '/', '\\', 'a', '.jpg', '%2F', '\n'))
        .map((parts) => parts.join(''));
    fc.assert(
        fc.property(name, (text) => !/^\.|[/\\%\n]/.test(parsePicture(`photo:${text}`)?.name ?? '')),
        { seed: 1 },
    );
});

test('photos are found at any depth of a record', () => {
    const day = { tasks: [{ imageUri: 'symbol:art', steps: [{ imageUri: 'photo:a.jpg' }], note: null }] };
    expect(photosIn([day, { avatarUri: 'photo:b.png' }])).toEqual(['a.jpg', 'b.png']);
});
