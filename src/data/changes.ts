import type { ChangeKind } from '../types/day';

export const changePictures: Record<ChangeKind | 'noSchool', string> = {
    insertNow: 'symbol:fire-drill',
    add: 'emoji:2795',
    skip: 'emoji:274C',
    replace: 'symbol:schedule-change',
    swap: 'emoji:1F500',
    runningLate: 'emoji:23F3',
    lateStart: 'symbol:later',
    earlyFinish: 'symbol:bus',
    absent: 'emoji:1F3E0',
    useDay: 'symbol:calendar',
    backToUsual: 'symbol:again',
    noSchool: 'emoji:2744',
};

export const changeTitles: Record<ChangeKind, string> = {
    insertNow: 'Insert now',
    skip: 'Skip',
    replace: 'Replace',
    runningLate: 'Running late',
    lateStart: 'Late start',
    earlyFinish: 'Early finish',
    add: 'Add',
    swap: 'Swap',
    absent: 'Absent',
    useDay: 'Use another day',
    backToUsual: 'Back to usual',
};
