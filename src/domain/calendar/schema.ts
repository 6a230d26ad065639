import { array, object } from 'yup';

import { optionalDate, optionalText, wholeNumber } from '../forms/fields';
import { nameKey } from '../text/words';
import { dayName } from './names';
import { MOST_DAYS } from './rotation';

export const DAY_NAME_LENGTH = 16;

export const rotationSchema = object({
    dayCount: wholeNumber('Number of days', 1, MOST_DAYS),
    startDate: optionalDate('Start date').required('Choose a start date.'),
    startDayNumber: wholeNumber('The first day', 1, MOST_DAYS)
        .optional()
        .test(
            'within',
            'The first day must be one of the days in the rotation.',
            (first, { parent }) => (first ?? 1) <= parent.dayCount,
        ),
    endDate: optionalDate('Last day of school').test(
        'after',
        'The last day of school cannot be before the start date.',
        (end, { parent }) => end === undefined || end >= parent.startDate,
    ),
    schoolWeekdays: array(wholeNumber('A school day', 1, 7))
        .required()
        .min(1, 'Choose at least one school day of the week.'),
    dayNames: array(optionalText('A day’s name', DAY_NAME_LENGTH)).test(
        'distinct',
        'Two days cannot have the same name.',
        (names = [], { parent }) => {
            const typed = names.map((name) => nameKey(name ?? ''));
            const all = Array.from({ length: Math.min(parent.dayCount, MOST_DAYS) }, (_, index) =>
                nameKey(dayName(typed, index + 1)),
            );
            return new Set(all).size === all.length;
        },
    ),
});
