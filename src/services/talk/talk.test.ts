import fc from 'fast-check';

import { openClassroom } from '../../../testing/classroom';
import { builtInCards } from '../../data/board';
import { vocabulary } from '../../data/vocabulary';
import { pagesOf } from '../../domain/talk/board';
import { addToStrip, usedCard } from '../../domain/talk/message';
import { ofMonth, ofStudent } from '../../storage/collections';
import { query } from '../../storage/current';
import type { Card } from '../../types/talk';
import { giveMoodReason, recordMood } from '../mood/check-in';
import { deleteStudent } from '../students/edit';
import { cardFormOf, deleteCard, saveCard, setCardHidden } from './cards';
import { deleteCategory, moveCategory, saveCategory } from './categories';
import { readBoard, readCards, readCategories, readMoodReasons } from './read';
import { recordMessage, recordTaps } from './record';

const word = (label: string): Card => builtInCards.find((card) => card.label === label)!;
const dog = { label: 'Rex', speakText: '', imageUri: 'emoji:1F415', categoryId: 'people' };
const labels = (studentId: string, categoryId: string) =>
    query((db) =>
        readBoard(db, studentId)
            .find(({ category }) => category.id === categoryId)
            ?.slots.map((card) => card?.label),
    );

describe('the board', () => {
    test('opens with every word once and nothing stored', async () => {
        const { addStudent, backend } = openClassroom();
        const ari = await addStudent('Ari');
        const board = await query((db) => readBoard(db, ari.id));
        const ids = board.flatMap(({ slots }) => slots.map((card) => card?.id));
        expect(new Set(ids).size).toBe(vocabulary.length);
        expect(ids).toHaveLength(vocabulary.length);
        expect(board[0]?.category.name).toBe('Core');
        expect((await labels(ari.id, 'core'))?.slice(0, 12)).toEqual(
            expect.arrayContaining(['I', 'want', 'snack']),
        );
        expect(await backend.names()).toEqual(['students']);
    });

    test('hiding, deleting and adding never move another card', async () => {
        const steps = fc.array(fc.tuple(fc.constantFrom('hide', 'delete', 'add'), fc.nat()), {
            maxLength: 20,
        });
        const property = fc.asyncProperty(steps, async (actions) => {
            const ari = await openClassroom().addStudent('Ari');
            const places = new Map<string, number>();
            for (const [action, pick] of actions) {
                const cards = await query((db) => readCards(db, 'people'));
                const card = cards[pick % cards.length];
                if (action === 'add' || !card) await saveCard(dog);
                else if (action === 'hide') await setCardHidden(card.id, ari.id, true);
                else await deleteCard(card.id);
                const board = await query((db) => readBoard(db, ari.id));
                const slots = board.find(({ category }) => category.id === 'people')?.slots ?? [];
                slots.forEach((shown, place) => {
                    if (!shown) return;
                    expect(place).toBe(places.get(shown.id) ?? place);
                    places.set(shown.id, place);
                });
                const all = await query((db) => readCards(db, 'people'));
                expect(new Set(all.map(({ slot }) => slot)).size).toBe(all.length);
            }
        });
        await fc.assert(property, { seed: 6, numRuns: 40 });
    });

    test('a hidden card leaves a gap for that student only', async () => {
        const { addStudent } = openClassroom();
        const [ari, bo] = [await addStudent('Ari'), await addStudent('Bo')];
        await setCardHidden(word('want').id, ari.id, true);
        expect((await labels(ari.id, 'core'))?.slice(0, 3)).toEqual(['I', undefined, 'more']);
        expect((await labels(bo.id, 'core'))?.slice(0, 3)).toEqual(['I', 'want', 'more']);
    });

    test("a student's own card reaches no later classmate, and goes with the student", async () => {
        const { addStudent } = openClassroom();
        const ari = await addStudent('Ari');
        await saveCard({ ...dog, studentId: ari.id });
        const bo = await addStudent('Bo');
        expect(await labels(ari.id, 'people')).toContain('Rex');
        expect(await labels(bo.id, 'people')).not.toContain('Rex');
        await deleteStudent(ari.id, 'Ari');
        expect(await query((db) => db.list('cards'))).toEqual([]);
    });

    test('a core word cannot be deleted, or moved to where it could be', async () => {
        openClassroom();
        await expect(deleteCard(word('want').id)).rejects.toThrow('Hide it instead');
        const moved = { ...cardFormOf(word('want')), categoryId: 'food' };
        await expect(saveCard(moved, word('want').id)).rejects.toThrow('stays in its category');
    });

    test.each([
        [{ label: '  ' }, 'Label is required.'],
        [{ label: 'x'.repeat(31) }, 'Label can have up to 30 characters.'],
        [{ imageUri: '' }, 'Choose a picture.'],
        [{ categoryId: 'gone' }, 'That category has been deleted.'],
    ])('refuses the card %j', async (fields, message) => {
        openClassroom();
        await expect(saveCard({ ...dog, ...fields })).rejects.toThrow(message);
    });

    test('pages keep their shape, and an empty one is left out', () => {
        const gap = undefined;
        expect(pagesOf([gap, 'b', gap, gap, 'e'], 2)).toEqual([
            [gap, 'b'],
            ['e', gap],
        ]);
    });
});

describe('categories', () => {
    const color = '#A9D3F5';

    test.each(['food', ' FOOD ', 'my   pets'])('refuses %j as a duplicate', async (name) => {
        openClassroom();
        await saveCategory({ name: 'My pets', color });
        await expect(saveCategory({ name, color })).rejects.toThrow('There is already a category named');
    });

    test('trade places, with Core always first', async () => {
        openClassroom();
        await moveCategory('food', -1);
        await expect(moveCategory('food', -1)).rejects.toThrow('cannot move');
        await expect(moveCategory('core', 1)).rejects.toThrow('cannot move');
        const names = (await query(readCategories)).map(({ name }) => name);
        expect(names.slice(0, 3)).toEqual(['Core', 'Food', 'Feelings']);
    });

    test('can be deleted only once empty', async () => {
        openClassroom();
        const pets = (await saveCategory({ name: 'Pets', color })).value;
        const card = (await saveCard({ ...dog, categoryId: pets.id })).value;
        await expect(deleteCategory(pets.id)).rejects.toThrow('still has 1 card');
        await deleteCard(card.id);
        await deleteCategory(pets.id);
        expect(await query(readCategories)).not.toContainEqual(pets);
    });
});

describe('what is recorded', () => {
    test('a message keeps its words after the card is edited, and an empty one is not saved', async () => {
        const { addStudent, repository } = openClassroom('2027-01-31', '23:59');
        const ari = await addStudent('Ari');
        await recordMessage(ari.id, []);
        await recordMessage(ari.id, ['I', 'want', 'snack'].map(word));
        await saveCard({ ...cardFormOf(word('snack')), label: 'crackers' }, word('snack').id);
        expect(await repository.list(ofMonth('messages', ari.id, '2027-01-31'))).toMatchObject([
            { date: '2027-01-31', text: 'I want snack', cards: [{}, {}, { label: 'snack' }] },
        ]);
    });

    test('taps add up by card and day, and the first use is the earliest', async () => {
        const { addStudent, repository } = openClassroom('2027-01-05');
        const ari = await addStudent('Ari');
        const tap = (date: string) => ({ card: usedCard(word('more')), date });
        await recordTaps(ari.id, [tap('2027-01-05'), tap('2027-01-04'), tap('2027-01-05')]);
        await recordTaps(ari.id, [tap('2027-01-05')]);
        const taps = await repository.list(ofMonth('taps', ari.id, '2027-01-05'));
        expect(taps.map(({ date, count }) => `${date}: ${count}`).sort()).toEqual([
            '2027-01-04: 1',
            '2027-01-05: 3',
        ]);
        expect(await repository.list(ofStudent('firstUses', ari.id))).toEqual([
            { id: 'word-more', date: '2027-01-04' },
        ]);
    });

    test('the strip stops at 20 cards', () => {
        expect(builtInCards.reduce(addToStrip, [])).toEqual(builtInCards.slice(0, 20));
    });

    test('a reason updates the same check-in, even after the month has turned', async () => {
        const { addStudent, repository, setClock } = openClassroom('2027-01-31', '23:59');
        const ari = await addStudent('Ari');
        const entry = (await recordMood(ari.id, 'sad')).value;
        const reasons = await query((db) => readMoodReasons(db, ari.id));
        expect(reasons[0]?.label).toBe('hurt');
        setClock('2027-02-01', '00:00');
        await giveMoodReason(ari.id, entry, word('too loud'));
        expect(await repository.list(ofMonth('moods', ari.id, '2027-01-31'))).toMatchObject([
            { mood: 'sad', date: '2027-01-31', reason: { label: 'too loud' } },
        ]);
    });
});
