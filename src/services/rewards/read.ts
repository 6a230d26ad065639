import type { Redemption, Reward } from '../../types/points';
import type { Reader } from '../../types/store';
import { readBalance } from '../points/ledger';

export type RewardOffer = {
    reward: Reward;
    state: 'asked' | 'affordable' | 'saving';
    /** The points still to earn. */
    short: number;
};

/** The class's rewards and one student's own, or all of them where no student is given. Cheapest first. */
export function readRewards(db: Reader, studentId?: string): Reward[] {
    return db
        .list('rewards')
        .filter((reward) => !studentId || !reward.studentId || reward.studentId === studentId)
        .sort((a, b) => a.cost - b.cost || a.name.localeCompare(b.name));
}

/** The class's pending requests, oldest first. */
export function readRequests(db: Reader): Redemption[] {
    return [...db.list('requests')].sort((a, b) => a.requested.at.localeCompare(b.requested.at));
}

/** Each reward as the student sees it. */
export function readOffers(db: Reader, studentId: string): RewardOffer[] {
    const balance = readBalance(db, studentId);
    const asked = db.list('requests').filter((request) => request.studentId === studentId);
    return readRewards(db, studentId).map((reward) => {
        const short = Math.max(0, reward.cost - balance);
        if (asked.some((request) => request.rewardId === reward.id)) return { reward, state: 'asked', short };
        return { reward, state: short ? 'saving' : 'affordable', short };
    });
}
