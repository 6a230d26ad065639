import type { SchoolDay } from './calendar';
import type { Activity, Pictured, PlanLayers, Task } from './plan';
import type { DateRange, LocalDate, LocalTime, Moment } from './time';

/** Skipped is excused. Missed was expected and not done. */
export type Outcome = 'done' | 'skipped' | 'missed';

export type HelpLevel = 'independent' | 'prompted' | 'full';

export type TaskCompletion = {
    id: string;
    taskId: string;
    /** The day that the task belongs to, which a correction may mark later. */
    date: LocalDate;
    completed: Moment;
    state: Outcome;
    pointsAwarded: number;
    by: 'student' | 'staff';
    help?: HelpLevel;
    reason?: string;
    chosen?: Pictured;
    /** The task as it was when marked, so that it stays on its day whatever is edited later. */
    task?: Slot;
    /** Names the list that the task came from. It differs once the day has switched to another. */
    basis?: string;
};

/** Whole days, or part of a day where a time is given. */
export type Absence = DateRange & { id: string; fromTime?: LocalTime; toTime?: LocalTime; made?: Moment };

/** How a task differs from the usual day, as the student is shown it. */
export type TaskChange = {
    changeId: string;
    kind: 'added' | 'replaced' | 'moved' | 'cancelled';
    was?: Pictured;
    reason?: string;
};

/** A task with what the day's changes have made of it. */
export type Slot = Task & {
    change?: TaskChange;
    /** Brought by a change, and no part of any template. */
    extra?: boolean;
    /** Inserted now: it stands ahead of the task that it interrupts, outside time order. */
    interrupts?: boolean;
    drill?: boolean;
};

export type DayTask = Slot & {
    state: 'open' | Outcome;
    /** False for a drill, which earns nothing and stays out of every figure. */
    scored: boolean;
    /** Absent where an absence excuses the task. */
    completion?: TaskCompletion;
};

/** One change to a day in words. The students whom one action reached share its id. */
export type ChangeNote = { id: string; made: Moment; text: string; imageUri: string; reason?: string };

/** Staff's word on a school day with nothing recorded. */
export type DaySettlement = 'deviceNotUsed' | 'trulyNone';

/** One student's date, with the plan, changes, absences and marks put together. */
export type StudentDay = {
    studentId: string;
    date: LocalDate;
    school: SchoolDay;
    tasks: DayTask[];
    changes: ChangeNote[];
    absence?: Absence;
    /** Absent for the whole day. */
    away: boolean;
    settled?: DaySettlement;
};

/** Points at a task across students: the activity, and which of its occasions that day, from 0. */
export type Target = Pictured & { activityId: string; occasion: number };

export type DayEdit =
    | { kind: 'insertNow'; activity: Activity; time: LocalTime; drill?: boolean }
    | { kind: 'add'; activity: Activity; time: LocalTime }
    | { kind: 'replace'; target: Target; activity: Activity }
    | { kind: 'swap'; target: Target; other: Target }
    | { kind: 'skip'; target: Target }
    | { kind: 'restore'; target: Target }
    | { kind: 'runningLate'; minutes: number; time: LocalTime; squeeze?: boolean }
    | { kind: 'lateStart'; minutes: number; squeeze?: boolean }
    | { kind: 'earlyFinish'; time: LocalTime }
    | { kind: 'useDay'; name: string; tasks: Task[] }
    /** `targets` holds, by id, the tasks that were already there, to find them in another day's list. */
    | { kind: 'byHand'; put: Task[]; removed: string[]; targets?: (Target & { id: string })[] };

/** What staff ask for. A template is named by its number, since each student has their own. */
export type Wish =
    | DayEdit
    | { kind: 'useTemplate'; dayNumber: number | null }
    | { kind: 'backToUsual' }
    | ({ kind: 'absent' } & Omit<Absence, 'id' | 'from'>);

/** `finished` holds the tasks that were marked when the change was made, which it never touches. */
export type DayChange = { id: string; made: Moment; edit: DayEdit; reason?: string; finished: string[] };

/** A date that has been marked or changed. Its id is the date. */
export type DayRecord = {
    id: LocalDate;
    school: SchoolDay;
    layers: PlanLayers;
    changes: DayChange[];
    settled?: DaySettlement;
};

/** A changed day, saved to run again. */
export type SpecialDay = { id: string; name: string; tasks: Task[] };

/** An activity that a change has used. Its id is the activity's. */
export type RecentActivity = { id: string; activity: Activity; usedAt: string };

export type ChangeKind = Exclude<DayEdit['kind'], 'restore' | 'byHand'> | 'absent' | 'backToUsual';

export type DayRecords = {
    /** By student and month. */
    days: DayRecord;
    /** By student and month. */
    completions: TaskCompletion;
    /** By student. */
    absences: Absence;
    specialDays: SpecialDay;
    recentActivities: RecentActivity;
};

export type DayRoutes = {
    Dashboard: undefined;
    /** One student's list for a date, where tasks are marked, caught up and corrected. */
    StudentDay: { studentId: string; date: LocalDate };
};
