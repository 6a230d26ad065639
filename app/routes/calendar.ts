import Rotation from '../caregiver/rotation';
import type { Screens } from './screens';

export const calendarScreens: Screens = { Rotation: () => Rotation };
