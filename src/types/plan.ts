import type { LocalDate, LocalTime } from './time';

/** Flexible tasks give way when a day changes, fixed tasks stay put, and closing tasks end the day. */
export type Timing = 'flexible' | 'fixed' | 'closing';

export type Pictured = { title: string; imageUri: string };

/** What a title brings with it. Tasks match across days and students by this id. */
export type Activity = Pictured & {
    id: string;
    minutes: number;
    points: number;
    timing: Timing;
    steps?: Pictured[];
    choices?: Pictured[];
};

export type Task = Pictured & {
    id: string;
    activityId: string;
    startTime: LocalTime;
    endTime?: LocalTime;
    points: number;
    note?: string;
    order: number;
    timing: Timing;
    steps?: Pictured[];
    choices?: Pictured[];
};

/** What the plan holds for one student on one date, before the layers are put together. */
export type PlanLayers = { template: Task[]; weekday: Task[]; finishBy?: LocalTime };

/** One dated version of a template's task. `dayNumber` is null for Every day, and `until` is excluded. */
export type TemplateRow = {
    id: string;
    dayNumber: number | null;
    from: LocalDate;
    until?: LocalDate;
    task: Task;
};

export type PlanRecords = {
    activities: Activity;
    /** By student. */
    templates: TemplateRow;
};

export type PlanRoutes = { ScheduleBuilder: undefined };
