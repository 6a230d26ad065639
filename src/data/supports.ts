import type { Supports } from '../types/students';

export const defaultSupports: Supports = {
    view: 'wholeDay',
    showTimes: true,
    timer: false,
    spokenLabels: true,
    celebration: 'calm',
    targets: 'large',
    holdToSelect: false,
    waitForStart: false,
    showPoints: true,
    changeCard: true,
};
