import type { LocalDate, Moment } from './time';

export type LedgerEntry = {
    id: string;
    delta: number;
    /** A reversal takes back a task's points. An adjustment keeps a reversal from leaving a debt. */
    reason: 'task' | 'manual' | 'redeem' | 'reversal' | 'adjustment';
    /** The task's title, the reward's name or staff's reason, as it was then. */
    label: string;
    imageUri?: string;
    refId?: string;
    /** The date that it counts on. For a task and its reversal, that is the task's day. */
    date: LocalDate;
    made: Moment;
};

/** The sum of a student's ledger. Its id is the student's. */
export type Balance = { id: string; studentId: string; points: number };

export type Reward = { id: string; studentId?: string; name: string; imageUri: string; cost: number };

export type Redemption = {
    id: string;
    rewardId: string;
    studentId: string;
    name: string;
    imageUri: string;
    cost: number;
    state: 'pending' | 'approved' | 'declined';
    requested: Moment;
    decided?: Moment;
};

export type PointsRecords = {
    balances: Balance;
    rewards: Reward;
    /** The class's pending requests. */
    requests: Redemption;
    /** Decided requests, by student and the month of the decision. */
    redemptions: Redemption;
    /** By student and the month of `date`. */
    ledger: LedgerEntry;
};

export type PointsRoutes = { RewardsManager: undefined };
