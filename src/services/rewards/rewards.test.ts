import fc from 'fast-check';

import { openClassroom } from '../../../testing/classroom';
import { ofMonth } from '../../storage/collections';
import { query } from '../../storage/current';
import { readBalance } from '../points/ledger';
import { awardPoints, deleteReward, saveReward } from './edit';
import { readOffers, readRequests } from './read';
import { approveRequest, askForReward, declineRequest } from './requests';

async function classWith(points: number) {
    const classroom = openClassroom();
    const { id } = await classroom.addStudent('Ari');
    await awardPoints(id, { points, reason: 'Helped a friend' });
    const reward = async (name: string, cost: number, studentId?: string) =>
        (await saveReward({ name, cost, imageUri: 'symbol:star', studentId })).value;
    return { ...classroom, id, reward, balance: () => query((db) => readBalance(db, id)) };
}

test('a reward that costs more than the balance cannot be asked for', async () => {
    const { id, reward } = await classWith(3);
    const swing = await reward('Swing', 5);
    expect(await query((db) => readOffers(db, id))).toMatchObject([{ state: 'saving', short: 2 }]);
    await expect(askForReward(id, swing.id)).rejects.toThrow('Not enough points');
});

test('asking twice makes one request, approved once at the cost when asked', async () => {
    const { id, reward, balance } = await classWith(9);
    const swing = await reward('Swing', 5);
    const [first] = await Promise.all([askForReward(id, swing.id), askForReward(id, swing.id)]);
    expect(await query(readRequests)).toHaveLength(1);
    await saveReward({ ...swing, cost: 8 }, swing.id);
    await approveRequest(first.value.id);
    await expect(approveRequest(first.value.id)).rejects.toThrow('already been answered');
    expect(await balance()).toBe(4);
});

test('"Not enough points" leaves the request pending', async () => {
    const { id, reward, balance } = await classWith(5);
    const swing = await askForReward(id, (await reward('Swing', 5)).id);
    const ball = await askForReward(id, (await reward('Ball', 4)).id);
    await approveRequest(swing.value.id);
    await expect(approveRequest(ball.value.id)).rejects.toThrow('Not enough points');
    expect(await query(readRequests)).toEqual([ball.value]);
    expect(await balance()).toBe(0);
});

test('deleting a reward declines its requests', async () => {
    const { id, reward, balance, repository } = await classWith(5);
    const swing = await reward('Swing', 5);
    await askForReward(id, swing.id);
    await deleteReward(swing.id);
    expect(await query(readRequests)).toEqual([]);
    expect(await repository.list(ofMonth('redemptions', id, '2027-01-04'))).toMatchObject([
        { name: 'Swing', state: 'declined' },
    ]);
    expect(await balance()).toBe(5);
});

test("a classmate's own reward is not offered", async () => {
    const { id, reward, addStudent } = await classWith(5);
    const train = await reward('Train', 1, (await addStudent('Bo')).id);
    await expect(askForReward(id, train.id)).rejects.toThrow('no longer offered');
});

test.each([0, 1000, 2.5, NaN])('refuses a cost of %d', async (cost) => {
    const { reward } = await classWith(1);
    await expect(reward('Swing', cost)).rejects.toThrow('Cost must be a whole number from 1 to 999.');
});

test('the balance is the sum of the ledger and never below 0', async () => {
    const step = fc.tuple(
        fc.constantFrom('award', 'ask', 'approve', 'decline'),
        fc.integer({ min: 1, max: 9 }),
    );
    const property = fc.asyncProperty(fc.array(step, { maxLength: 30 }), async (steps) => {
        const { id, reward, balance, repository } = await classWith(6);
        for (const [action, points] of steps) {
            const [request] = await query(readRequests);
            const has = await balance();
            if (action === 'award') await awardPoints(id, { points, reason: 'Kind words' });
            if (action === 'ask' && points <= has) await askForReward(id, (await reward('Toy', points)).id);
            if (action === 'decline' && request) await declineRequest(request.id);
            if (action === 'approve' && request) {
                const approved = await approveRequest(request.id).then(Boolean, () => false);
                expect(approved).toBe(request.cost <= has);
            }
        }
        const ledger = await repository.list(ofMonth('ledger', id, '2027-01-04'));
        expect(await balance()).toBe(ledger.reduce((sum, { delta }) => sum + delta, 0));
        expect(await balance()).toBeGreaterThanOrEqual(0);
    });
    await fc.assert(property, { seed: 6, numRuns: 60 });
});
