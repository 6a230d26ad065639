/** A local calendar date, `YYYY-MM-DD`. */
export type LocalDate = string;

/** A local time of day, `HH:mm`. */
export type LocalTime = string;

/** One instant with the local date and time at which it happened, so that travel never moves it. */
export type Moment = { at: string; date: LocalDate; time: LocalTime };

/** Both ends are included. */
export type DateRange = { from: LocalDate; to: LocalDate };
