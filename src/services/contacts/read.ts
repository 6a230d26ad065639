import type { EmergencyContact } from '../../types/contacts';
import type { Reader } from '../../types/store';

/** One student's contacts, or the class's where no student is given, in the order they were added. */
export function readContacts(db: Reader, studentId?: string): EmergencyContact[] {
    return db.list('contacts').filter((contact) => contact.studentId === studentId);
}
