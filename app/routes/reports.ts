import type { Screens } from './screens';

export const reportsScreens: Screens = {};
