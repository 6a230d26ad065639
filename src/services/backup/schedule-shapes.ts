import type { ClassCalendar, NumberedDate, Rotation, SchoolDay } from '../../types/calendar';
import type {
    Absence,
    DayChange,
    DayEdit,
    DayRecord,
    RecentActivity,
    SpecialDay,
    Target,
    TaskCompletion,
} from '../../types/day';
import type { Activity, FinishRow, PlanLayers, Task, TemplateRow, WeekdayRow } from '../../types/plan';
import {
    date,
    flag,
    isObject,
    listOf,
    moment,
    nullable,
    number,
    oneOf,
    optional,
    shape,
    text,
    time,
    whole,
    type Check,
} from './checks';

const pictured = { title: text, imageUri: text };
const pictures = optional(listOf(shape(pictured)));
const weekday = whole(1, 7);
const dates = listOf(date);
const numbered = optional(listOf(shape<NumberedDate>({ date, dayNumber: whole(1) })));
const dated = { id: text, from: date, until: optional(date) };

const doing = {
    ...pictured,
    id: text,
    points: whole(0),
    timing: oneOf('flexible', 'fixed', 'closing'),
    steps: pictures,
    choices: pictures,
};
const activity = shape<Activity>({ ...doing, minutes: number });
const task = shape<Task>({
    ...doing,
    activityId: text,
    startTime: time,
    endTime: optional(time),
    note: optional(text),
    order: number,
});
const tasks = listOf(task);
const target = shape<Target>({ ...pictured, activityId: text, occasion: whole(0) });

const edits: Record<DayEdit['kind'], Check> = {
    insertNow: shape({ activity, time }),
    add: shape({ activity, time }),
    replace: shape({ target, activity }),
    swap: shape({ target, other: target }),
    skip: shape({ target }),
    restore: shape({ target }),
    runningLate: shape({ minutes: number, time }),
    lateStart: shape({ minutes: number }),
    earlyFinish: shape({ time }),
    useDay: shape({ name: text, tasks }),
    byHand: shape({ put: tasks, removed: listOf(text), targets: optional(listOf(target)) }),
};
const edit: Check = (value) =>
    isObject(value) && Object.entries(edits).some(([kind, check]) => kind === value.kind && check(value));

export const scheduleShapes = {
    rotations: shape<Rotation>({
        id: text,
        dayCount: whole(1, 99),
        startDate: date,
        startDayNumber: optional(whole(1)),
        endDate: optional(date),
        schoolWeekdays: listOf(weekday),
        skippedDates: dates,
        lostDates: optional(dates),
        noCycleDates: optional(dates),
        extraDates: optional(dates),
        resets: numbered,
        manualOverrides: numbered,
        dayNames: optional(listOf(text)),
        formerNames: optional(listOf(shape({ until: date, dayNames: listOf(text) }))),
        createdOn: optional(date),
    }),
    calendars: shape<ClassCalendar>({
        id: text,
        skippedDates: dates,
        lostDates: dates,
        noCycleDates: dates,
        extraDates: dates,
    }),
    activities: activity,
    templates: shape<TemplateRow>({ ...dated, dayNumber: nullable(whole(1)), task }),
    weekdayTasks: shape<WeekdayRow>({ ...dated, weekdays: listOf(weekday), task }),
    earlyFinishes: shape<FinishRow>({ ...dated, weekday, time }),
    days: shape<DayRecord>({
        id: date,
        school: shape<SchoolDay>({ inSession: flag, dayNumber: nullable(whole(1)), label: nullable(text) }),
        layers: shape<PlanLayers>({
            template: tasks,
            weekday: tasks,
            finishBy: optional(time),
            standIn: optional(flag),
        }),
        changes: listOf(
            shape<DayChange>({
                id: text,
                made: moment,
                edit,
                reason: optional(text),
                finished: listOf(text),
            }),
        ),
        settled: optional(oneOf('deviceNotUsed', 'trulyNone')),
    }),
    completions: shape<TaskCompletion>({
        id: text,
        taskId: text,
        date,
        completed: moment,
        state: oneOf('done', 'skipped', 'missed'),
        pointsAwarded: whole(0),
        by: oneOf('student', 'staff'),
        help: optional(oneOf('independent', 'prompted', 'full')),
        reason: optional(text),
        chosen: optional(shape(pictured)),
        task: optional(task),
    }),
    absences: shape<Absence>({
        id: text,
        from: date,
        to: date,
        fromTime: optional(time),
        toTime: optional(time),
        made: optional(moment),
    }),
    specialDays: shape<SpecialDay>({ id: text, name: text, tasks }),
    recentActivities: shape<RecentActivity>({ id: text, activity, usedAt: text }),
};
