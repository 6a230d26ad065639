import type { LocalDate } from './time';

/** What staff wrote about one student's week. Its id is the week's Monday. */
export type WeekNote = { id: LocalDate; staffNote?: string; familyNote?: string };

export type ReportRecords = {
    /** By student. */
    weekNotes: WeekNote;
};

export type ReportRoutes = { Reports: undefined };
