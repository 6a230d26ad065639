/** A `tel:` link of digits alone, with a pause before an extension. Undefined when there is no number. */
export function telLink(phone: string): string | undefined {
    const [number = '', extension = ''] = phone.split(/ext|x|,|#/i).map((part) => part.replace(/\D/g, ''));
    if (!number) return undefined;
    return `tel:${/^[\s(]*\+/.test(phone) ? '+' : ''}${number}${extension && `,${extension}`}`;
}
