import { object } from 'yup';

import { requiredText } from '../forms/fields';

export const specialDaySchema = object({ name: requiredText('Name', 40) });
