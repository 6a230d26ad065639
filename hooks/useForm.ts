import { useRef, useState } from 'react';
import type { Schema } from 'yup';

import { errorsOf, type FieldErrors } from '@/src/domain/forms/fields';
import { setDraft, useDrafts } from '@/src/state/drafts';
import { perform } from '@/src/state/notice';

export type Form<V> = {
    values: V;
    errors: FieldErrors;
    /** Something has been typed and not saved. */
    dirty: boolean;
    set(changes: Partial<V>): void;
    /** The value, change handler and error of one field, to spread on its control. */
    field<K extends keyof V & string>(name: K): { value: V[K]; onChange(value: V[K]): void; error?: string };
    /** Saves once, if the values are valid, and resolves to whether it worked. */
    submit<T>(save: (values: V) => Promise<T>, done?: string | ((result: T) => string)): Promise<boolean>;
    discard(): void;
};

/** `key` names what is being edited. Typed values wait under it until they are saved or discarded. */
export function useForm<V extends object>(key: string, initial: V, schema: Schema): Form<V> {
    const draft = useDrafts((drafts) => drafts[key]) as V | undefined;
    const [checked, setChecked] = useState(false);
    const saving = useRef(false);
    const values = draft ?? initial;
    const errors = checked ? errorsOf(schema, values) : {};

    const set = (changes: Partial<V>): void =>
        setDraft(key, { ...(useDrafts.getState()[key] ?? initial), ...changes });

    function discard(): void {
        setDraft(key, undefined);
        setChecked(false);
    }

    return {
        values,
        errors,
        dirty: !!draft,
        set,
        discard,
        field: (name) => ({
            value: values[name],
            onChange: (value) => set({ [name]: value } as unknown as Partial<V>),
            error: errors[name],
        }),
        async submit(save, done) {
            setChecked(true);
            if (saving.current || Object.keys(errorsOf(schema, values)).length) return false;
            saving.current = true;
            const saved = await perform(() => save(values), done);
            saving.current = false;
            if (saved) discard();
            return saved;
        },
    };
}
