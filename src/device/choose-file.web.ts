import { whileOutside } from './outside';

/** Opens the browser's file chooser. With `capture`, a phone's browser opens its camera instead. */
export function chooseFile(
    attributes: { accept?: string; capture?: string } = {},
): Promise<File | undefined> {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
    document.body.append(input);
    return whileOutside(
        () =>
            new Promise<File | undefined>((resolve) => {
                input.addEventListener('change', () => resolve(input.files?.[0]));
                input.addEventListener('cancel', () => resolve(undefined));
                input.click();
            }),
    ).finally(() => input.remove());
}
