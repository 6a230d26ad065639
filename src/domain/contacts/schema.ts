import { object } from 'yup';

import { optionalText, requiredText } from '../forms/fields';

const PHONE = /^\s*\+?[ ().-]*(\d[ ().-]*){3,}((x|ext\.?|,)\s*\d+\s*)?$/i;

export const contactSchema = object({
    name: requiredText('Name', 60),
    relation: requiredText('Relation', 40),
    phone: requiredText('Phone', 30).matches(PHONE, 'Phone must be a number, such as 555-010-0199.'),
    notes: optionalText('Notes', 300),
});
