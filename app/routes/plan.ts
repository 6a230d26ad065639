import type { Screens } from './screens';

export const planScreens: Screens = {};
