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

export type Rotation = RotationConfig & { id: string; studentId?: string; dayNames?: string[] };

/** What the calendar says about one date. `label` is the day's name, such as "Day 3" or "Red". */
export type SchoolDay = { inSession: boolean; dayNumber: number | null; label: string | null };

export type CalendarRecords = { rotations: Rotation };

export type CalendarRoutes = { Rotation: undefined };
