import type { Screens } from './screens';

export const classroomScreens: Screens = {};
