import type { Screens } from './screens';

export const calendarScreens: Screens = {};
