// Turns assets/symbols and the openmoji package into the maps under src/data/symbols.
import { readFileSync, writeFileSync } from 'node:fs';
import { optimize } from 'svgo';

import { starterAvatars } from '../../src/data/avatars';
import { symbolUri } from '../../src/domain/pictures/uri';

type Word = {
    label: string;
    group: string;
    partOfSpeech: string;
    source: 'own' | 'openmoji';
    file: string;
    keywords: string[];
    universalCore?: boolean;
};
type Emoji = { hexcode: string; group: string; subgroups: string; annotation: string; tags: string };

const openmoji = 'node_modules/openmoji';
const unsuitableTag =
    /\b(sex\w*|ass|lmao|lmfao|wtf|weapon|gun|drugs?|death|dead|die|kill\w*|suicide|alcohol|booze|drunk|beer|wine|flirt\w*|kink\w*|stoned|weed|hell|crap|damn|pissed|bs|fml|af|litaf|lust|crazy|handicap)\b/;
const groups: Record<string, string> = {
    'smileys-emotion': 'faces',
    'people-body': 'people',
    'animals-nature': 'nature',
    gardening: 'nature',
    'food-drink': 'food',
    'travel-places': 'places',
    activities: 'play',
    symbols: 'signs',
};

function readJson<T>(path: string): T {
    return JSON.parse(readFileSync(path, 'utf8')) as T;
}

function writeMap(name: string, value: unknown): void {
    writeFileSync(`src/data/symbols/${name}.generated.json`, `${JSON.stringify(value, null, 1)}\n`);
}

function drawing(path: string): string {
    // react-native-svg has no paint-order; without it a picture looks the same on screen and on paper.
    const source = readFileSync(path, 'utf8').replace(/ paint-order="[^"]*"/g, '');
    return optimize(source, { multipass: true, floatPrecision: 2 }).data.replaceAll('"', "'");
}

function writeVocabulary(): void {
    const words = readJson<Word[]>('assets/symbols/vocabulary.json');
    writeMap(
        'words',
        words.map(({ label, group, partOfSpeech, keywords, universalCore = false }) => ({
            label,
            group,
            partOfSpeech,
            imageUri: symbolUri(label),
            universalCore,
            keywords,
        })),
    );
    const drawings = words.map(({ label, source, file }) => [
        symbolUri(label),
        drawing(`${source === 'own' ? 'assets/symbols' : openmoji}/${file}`),
    ]);
    // These show on the first screen, which must not wait for the library.
    const avatars = starterAvatars.map((uri) => [
        uri,
        drawing(`${openmoji}/color/svg/${uri.split(':')[1]}.svg`),
    ]);
    writeMap('drawings', Object.fromEntries([...drawings, ...avatars]));
}

function writeLibrary(): void {
    const allowed = new Set(readJson<{ allowed: string[] }>('assets/symbols/openmoji-picker.json').allowed);
    const library = readJson<Emoji[]>(`${openmoji}/data/openmoji.json`)
        .filter(({ hexcode }) => allowed.has(hexcode))
        .map(({ hexcode, group, subgroups, annotation, tags }) => ({
            imageUri: `emoji:${hexcode}`,
            label: annotation,
            group: groups[group] ?? groups[subgroups] ?? 'things',
            keywords: tags.split(', ').filter((tag) => tag && !unsuitableTag.test(tag.toLowerCase())),
            svg: drawing(`${openmoji}/color/svg/${hexcode}.svg`),
        }));
    writeMap('library', library);
}

writeVocabulary();
writeLibrary();
