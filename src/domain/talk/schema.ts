import { object, string } from 'yup';

import { optionalText, requiredText } from '../forms/fields';

export const cardSchema = object({
    label: requiredText('Label', 30),
    speakText: optionalText('Spoken text', 200),
    imageUri: string().required('Choose a picture.'),
    categoryId: string().required('Choose a category.'),
});

export const categorySchema = object({
    name: requiredText('Name', 20),
    color: string()
        .required('Choose a color.')
        .matches(/^#[0-9a-f]{6}$/i, 'Choose a color.'),
});
