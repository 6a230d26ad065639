import { telLink } from '../domain/text/tel';

/** A browser never says whether anything took the link, so the caller always shows the number too. */
export async function dial(phone: string): Promise<boolean> {
    const link = telLink(phone);
    if (link) Object.assign(document.createElement('a'), { href: link }).click();
    return false;
}
