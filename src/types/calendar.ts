import type { LocalDate } from './time';

export type NumberedDate = { date: LocalDate; dayNumber: number };

export type RotationConfig = {
    dayCount: number;
    startDate: LocalDate;
    startDayNumber?: number;
    endDate?: LocalDate;
    /** 1 is Monday and 7 is Sunday. */
    schoolWeekdays: number[];
    skippedDates: LocalDate[];
    lostDates?: LocalDate[];
    noCycleDates?: LocalDate[];
    extraDates?: LocalDate[];
    resets?: NumberedDate[];
    manualOverrides?: NumberedDate[];
};

export type Rotation = RotationConfig & {
    id: string;
    studentId?: string;
    /** A blank name stands for "Day 3". */
    dayNames?: string[];
    /** Earlier names, oldest first, so that renaming leaves past labels alone. `until` is excluded. */
    formerNames?: { until: LocalDate; dayNames: string[] }[];
    createdOn?: LocalDate;
};

export type DateLists = Required<
    Pick<RotationConfig, 'skippedDates' | 'lostDates' | 'noCycleDates' | 'extraDates'>
>;

/** The class's special dates. They outlive any one rotation, and exist without one. */
export type ClassCalendar = DateLists & { id: 'class' };

/** What staff can say about a date. `usual` takes back whatever was said. */
export type DateMark =
    | { kind: 'skipped' | 'lost' | 'noCycle' | 'extra' | 'usual' }
    | { kind: 'override' | 'reset'; dayNumber: number };

/** One date of an event or row in a school's calendar file. */
export type CalendarEntry = {
    date: LocalDate;
    title: string;
    kind: 'closed' | 'rotation' | 'other';
    dayNumber?: number;
    /** Why its date looks mistyped, and what an import does about it. */
    doubt?: string;
};

/** How to read a date such as 1/6/2027. */
export type DateOrder = 'monthFirst' | 'dayFirst';

/** What the calendar says about one date. `label` is the day's name, such as "Day 3" or "Red". */
export type SchoolDay = { inSession: boolean; dayNumber: number | null; label: string | null };

export type CalendarRecords = { rotations: Rotation; calendars: ClassCalendar };

export type CalendarRoutes = { Rotation: undefined };
