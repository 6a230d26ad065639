import { useEffect, useState } from 'react';

type StaffCode = typeof import('./routes/staff');

let loaded: StaffCode | undefined;

/** The staff screens and their libraries, which load only when wanted so that students start quickly. */
export function useStaffCode(wanted = true): StaffCode | undefined {
    const [result, setResult] = useState<{ code?: StaffCode; error?: unknown }>({ code: loaded });
    useEffect(() => {
        if (!wanted) return;
        import('./routes/staff').then(
            (code) => {
                loaded = code;
                setResult({ code });
            },
            (error: unknown) => setResult({ error }),
        );
    }, [wanted]);
    if (result.error) throw result.error;
    return result.code;
}
