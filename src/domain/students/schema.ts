import { number, object, string } from 'yup';

import { requiredText } from '../forms/fields';

export const studentSchema = object({
    name: requiredText('Name', 40),
    avatarUri: string(),
    speechRate: number().required().min(0.5).max(2),
});
