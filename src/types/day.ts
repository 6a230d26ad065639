import type { SchoolDay } from './calendar';
import type { Pictured, PlanLayers, Task } from './plan';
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
};

/** Whole days, or part of a day where a time is given. */
export type Absence = DateRange & { id: string; fromTime?: LocalTime; toTime?: LocalTime };

/** How a task differs from the usual day, as the student is shown it. */
export type TaskChange = {
    changeId: string;
    kind: 'added' | 'replaced' | 'moved' | 'cancelled';
    was?: Pictured;
    reason?: string;
};

export type DayTask = Task & {
    state: 'open' | Outcome;
    /** False for a drill, which earns nothing and stays out of every figure. */
    scored: boolean;
    /** Absent where an absence excuses the task. */
    completion?: TaskCompletion;
    change?: TaskChange;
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

/** A date that has been marked or changed. Its id is the date. */
export type DayRecord = { id: LocalDate; school: SchoolDay; layers: PlanLayers };

export type DayRecords = {
    /** By student and month. */
    days: DayRecord;
    /** By student and month. */
    completions: TaskCompletion;
    /** By student. */
    absences: Absence;
};

export type DayRoutes = {
    Dashboard: undefined;
    /** One student's list for a date, where tasks are marked, caught up and corrected. */
    StudentDay: { studentId: string; date: LocalDate };
};
