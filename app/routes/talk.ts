import type { Screens } from './screens';

export const talkScreens: Screens = {};
