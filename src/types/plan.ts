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
export type PlanLayers = {
    template: Task[];
    weekday: Task[];
    finishBy?: LocalTime;
    /** Every day stands in for the rotation day's empty template. */
    standIn?: boolean;
};

/** A row holds from one date until another, which is excluded. */
export type Dated = { id: string; from: LocalDate; until?: LocalDate };

/** One dated version of a template's task. `dayNumber` is null for Every day. */
export type TemplateRow = Dated & { dayNumber: number | null; task: Task };

/** One dated version of a task that is laid over the template. 1 is Monday and 7 is Sunday. */
export type WeekdayRow = Dated & { weekdays: number[]; task: Task };

/** A weekday on which the student's day always ends early. */
export type FinishRow = Dated & { weekday: number; time: LocalTime };

export type TaskForm = Omit<Task, 'id' | 'activityId' | 'order'>;

/** How far an edit to the plan reaches. It never reaches a date before today. */
export type Reach = {
    /** Today, unless a later date is given. */
    from?: LocalDate;
    /** Leaves alone the dates that already have marks or changes. */
    keepChangedDays?: boolean;
    /** Gives today a new task whose time has passed, even though today has marks. */
    addPastTimes?: boolean;
};

/** The list that an edit works on: a template, or with `todayOnly` today's list and nothing else. */
export type PlanTarget = Reach & { studentId: string; dayNumber: number | null; todayOnly?: boolean };

export type StarterDayId = 'full' | 'half';

export type PlanRecords = {
    activities: Activity;
    /** By student. */
    templates: TemplateRow;
    /** By student. */
    weekdayTasks: WeekdayRow;
    /** By student. */
    earlyFinishes: FinishRow;
};

export type PlanRoutes = {
    ScheduleBuilder: undefined;
    TaskEditor: { target: PlanTarget; taskId?: string };
    WeekdayTaskEditor: { studentId: string; taskId?: string };
    EditEverywhere: { activityId: string; task: TaskForm; from?: LocalDate };
    SchedulePreview: undefined;
};
