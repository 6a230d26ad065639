import { openURL } from 'expo-linking';

import { telLink } from '../domain/text/tel';

/** False when the device has no dialler, so that the caller can show the number instead. */
export async function dial(phone: string): Promise<boolean> {
    const link = telLink(phone);
    if (!link) return false;
    try {
        await openURL(link);
        return true;
    } catch {
        return false;
    }
}
