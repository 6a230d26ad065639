import AacManager from '../caregiver/aac-manager';
import Contacts from '../caregiver/contacts';
import RewardsManager from '../caregiver/rewards-manager';
import type { Screens } from './screens';

export const classroomScreens: Screens = {
    AacManager: () => AacManager,
    RewardsManager: () => RewardsManager,
    Contacts: () => Contacts,
};
