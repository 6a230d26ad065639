import type { Reader } from '../../types/store';
import type { CaregiverAuth } from '../../types/students';

export function readAuth(db: Reader): CaregiverAuth | undefined {
    return db.get('auth', 'caregiver');
}
