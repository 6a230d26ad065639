import Dashboard from '../caregiver/dashboard';
import StudentDayScreen from '../caregiver/student-day';
import type { Screens } from './screens';

export const dayScreens: Screens = { Dashboard: () => Dashboard, StudentDay: () => StudentDayScreen };
