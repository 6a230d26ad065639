import { ofMonth } from '../../storage/collections';
import { transact } from '../../storage/current';
import type { Redemption } from '../../types/points';
import type { Draft, Saved } from '../../types/store';
import { postPoints } from '../points/ledger';
import { requireStudent } from '../students/read';
import { readOffers } from './read';

/** Asking again while a request waits gives back that same request. */
export async function askForReward(studentId: string, rewardId: string): Promise<Saved<Redemption>> {
    return transact((db) => {
        requireStudent(db, studentId);
        const waiting = db.list('requests').find((r) => r.studentId === studentId && r.rewardId === rewardId);
        if (waiting) return waiting;
        const offer = readOffers(db, studentId).find(({ reward }) => reward.id === rewardId);
        if (!offer) throw new Error('That reward is no longer offered.');
        if (offer.short) throw new Error('Not enough points');
        const { name, imageUri, cost } = offer.reward;
        const request: Redemption = {
            id: db.newId(),
            rewardId,
            studentId,
            name,
            imageUri,
            cost,
            state: 'pending',
            requested: db.now,
        };
        db.put('requests', request);
        return request;
    });
}

/** Moves a pending request into its student's history. */
export function closeRequest(db: Draft, requestId: string, state: 'approved' | 'declined'): Redemption {
    const request = db.get('requests', requestId);
    if (!request) throw new Error('That request has already been answered.');
    const decided: Redemption = { ...request, state, decided: db.now };
    db.delete('requests', requestId);
    db.put(ofMonth('redemptions', request.studentId, db.now.date), decided);
    return decided;
}

/** Takes the cost as it was when the student asked. With too few points, the request stays pending. */
export async function approveRequest(requestId: string): Promise<Saved> {
    return transact((db) => {
        const { studentId, name, imageUri, cost } = closeRequest(db, requestId, 'approved');
        postPoints(db, studentId, {
            delta: -cost,
            reason: 'redeem',
            label: name,
            imageUri,
            refId: requestId,
            date: db.now.date,
        });
    });
}

export async function declineRequest(requestId: string): Promise<Saved> {
    return transact((db) => void closeRequest(db, requestId, 'declined'));
}
