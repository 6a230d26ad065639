import type { CalendarRoutes } from './calendar';
import type { ContactRoutes } from './contacts';
import type { DayRoutes } from './day';
import type { PlanRoutes } from './plan';
import type { PointsRoutes } from './points';
import type { ReportRoutes } from './reports';
import type { TalkRoutes } from './talk';

export type OpenRoutes = {
    Setup: undefined;
    PinGate: undefined;
    HandOver: undefined;
    Picker: undefined;
    Home: undefined;
    Schedule: undefined;
    TaskFocus: { taskId: string };
    Talk: undefined;
    Feelings: undefined;
    Rewards: undefined;
};

/** These exist only while Caregiver Mode is unlocked. */
export type CaregiverRoutes = CalendarRoutes &
    ContactRoutes &
    DayRoutes &
    PlanRoutes &
    PointsRoutes &
    ReportRoutes &
    TalkRoutes & {
        Students: undefined;
        StudentEditor: { studentId?: string };
        Settings: undefined;
        ChangePin: undefined;
    };

export type Routes = OpenRoutes & CaregiverRoutes;
