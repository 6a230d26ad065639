import { object, ref, string } from 'yup';

import { requiredText } from '../forms/fields';

export type PinForm = { pin: string; again: string; question: string; answer: string };

export const pinSchema = object({
    pin: string()
        .defined()
        .matches(/^\d{4,6}$/, 'The PIN must be 4 to 6 digits.'),
    again: string().oneOf([ref('pin')], 'The two PINs are not the same.'),
    question: requiredText('Reset question', 120),
    answer: requiredText('Answer', 60),
});
