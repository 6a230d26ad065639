import { object, string } from 'yup';

import { requiredText, wholeNumber } from '../forms/fields';

export const rewardSchema = object({
    name: requiredText('Name', 40),
    imageUri: string().required('Choose a picture.'),
    cost: wholeNumber('Cost', 1, 999),
});

export const awardSchema = object({
    points: wholeNumber('Points', 1, 999),
    reason: requiredText('Reason', 60),
});
