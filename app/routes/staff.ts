import ChangePin from '../caregiver/change-pin';
import Settings from '../caregiver/settings';
import StudentEditor from '../caregiver/student-editor';
import Students from '../caregiver/students';
import { calendarScreens } from './calendar';
import { classroomScreens } from './classroom';
import { dayScreens } from './day';
import { planScreens } from './plan';
import { reportsScreens } from './reports';
import type { Screens } from './screens';

export { default as RescueCard } from '@/components/settings/RescueCard';
export { default as HandOver } from '../caregiver/hand-over';
export { default as PinGate } from '../caregiver/pin-gate';
export { default as Setup } from '../caregiver/setup';

export const staffScreens: Screens = {
    ...dayScreens,
    ...calendarScreens,
    ...planScreens,
    ...reportsScreens,
    ...classroomScreens,
    Students: () => Students,
    StudentEditor: () => StudentEditor,
    Settings: () => Settings,
    ChangePin: () => ChangePin,
};
