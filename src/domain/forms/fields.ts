import { number, string, ValidationError, type NumberSchema, type Schema, type StringSchema } from 'yup';

import { isDate, isTime } from '../time/dates';

export type FieldErrors = Partial<Record<string, string>>;

export function requiredText(label: string, max: number): StringSchema<string> {
    return string()
        .defined(`${label} is required.`)
        .matches(/\S/, `${label} is required.`)
        .max(max, `${label} can have up to ${max} characters.`);
}

export function optionalText(label: string, max: number): StringSchema<string | undefined> {
    return string().max(max, `${label} can have up to ${max} characters.`);
}

export function wholeNumber(label: string, min: number, max: number): NumberSchema<number> {
    const message = `${label} must be a whole number from ${min} to ${max}.`;
    return number().typeError(message).required(message).integer(message).min(min, message).max(max, message);
}

export function optionalDate(label: string): StringSchema<string | undefined> {
    return string().test(
        'date',
        `${label} must be a real date.`,
        (text) => text === undefined || isDate(text),
    );
}

export function optionalTime(label: string): StringSchema<string | undefined> {
    return string().test('time', `${label} must be a time.`, (text) => text === undefined || isTime(text));
}

/** The first problem with each field. Nothing is cast, so "1 2" never becomes 12. */
export function errorsOf(schema: Schema, values: unknown): FieldErrors {
    try {
        schema.validateSync(values, { strict: true, abortEarly: false });
        return {};
    } catch (error) {
        if (!ValidationError.isError(error)) throw error;
        const errors: FieldErrors = {};
        for (const { path = '', message } of error.inner) errors[path] ??= message;
        return errors;
    }
}

/** Throws the first problem, so that a service saves only what its form would accept. */
export function requireValid(schema: Schema, values: unknown): void {
    const [problem] = Object.values(errorsOf(schema, values));
    if (problem) throw new Error(problem);
}
