import type { LocalDate } from './time';

/** How one student's screens behave. */
export type Supports = {
    view: 'wholeDay' | 'firstThen' | 'oneTask';
    showTimes: boolean;
    timer: boolean;
    spokenLabels: boolean;
    celebration: 'calm' | 'lively';
    targets: 'large' | 'extraLarge';
    holdToSelect: boolean;
    waitForStart: boolean;
    showPoints: boolean;
    changeCard: boolean;
};

export type Student = {
    id: string;
    name: string;
    avatarUri?: string;
    speechRate: number;
    createdAt: string;
    createdOn: LocalDate;
    supports: Supports;
};

export type CaregiverAuth = {
    id: 'caregiver';
    pinHash: string;
    pinLength: number;
    salt: string;
    resetQuestion: string;
    resetAnswerHash: string;
    failedCount: number;
    lockedUntil?: string;
};

/** The change cards on which a student has tapped OK, on the latest date that had any. */
export type SeenChanges = { id: 'latest'; date: LocalDate; changeIds: string[] };

export type StudentRecords = {
    students: Student;
    auth: CaregiverAuth;
    /** By student. */
    seenChanges: SeenChanges;
};
