import { array, number, object, string } from 'yup';

import { optionalDate, optionalText, optionalTime, requiredText, wholeNumber } from '../forms/fields';
import { MAX_CHOICES, MAX_STEPS } from './forms';

const title = requiredText('Title', 60);
const imageUri = string().required('Choose a picture.');
const points = wholeNumber('Points', 0, 10);
const timing = string().required().oneOf(['flexible', 'fixed', 'closing']);
const studentIds = array(string().required()).required().min(1, 'Choose at least one student.');
const parts = array(object({ title, imageUri }));

const endTime = optionalTime('End time').test(
    'after',
    'The end time must be after the start time.',
    (end, { parent }) => !end || end > parent.startTime,
);

export const taskSchema = object({
    title,
    imageUri,
    startTime: optionalTime('Start time').required('Start time is required.'),
    endTime,
    points,
    timing,
    note: optionalText('Note', 300),
    steps: parts.max(MAX_STEPS, `A task can have up to ${MAX_STEPS} steps.`),
    choices: parts.test(
        'count',
        `Offer 2 to ${MAX_CHOICES} choices, or none.`,
        (choices = []) => choices.length !== 1 && choices.length <= MAX_CHOICES,
    ),
});

export const weekdayTaskSchema = taskSchema.shape({
    studentIds,
    endTime: endTime.required('A weekday task needs an end time.'),
    weekdays: array(number().required().integer().min(1).max(7))
        .required()
        .min(1, 'Choose at least one weekday.'),
    firstDate: optionalDate('First date'),
    lastDate: optionalDate('Last date').test(
        'after',
        'The last date cannot be before the first date.',
        (last, { parent }) => !last || !parent.firstDate || last >= parent.firstDate,
    ),
});

export const earlyFinishSchema = object({
    studentIds,
    weekday: wholeNumber('Weekday', 1, 7),
    time: optionalTime('Finish time'),
});

export const everywhereSchema = object({
    studentIds,
    title: title.optional(),
    imageUri: imageUri.optional(),
    startTime: optionalTime('Start time'),
    minutes: wholeNumber('Length', 1, 720).optional(),
    points: points.optional(),
    timing: timing.optional(),
});
