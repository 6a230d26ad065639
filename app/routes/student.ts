import type { Screens } from './screens';

export const studentScreens: Screens = {};
