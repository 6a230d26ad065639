import type { Screens } from './screens';

export const dayScreens: Screens = {};
