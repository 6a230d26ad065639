import Feelings from '../student/feelings';
import Rewards from '../student/rewards';
import Talk from '../student/talk';
import type { Screens } from './screens';

export const talkScreens: Screens = { Talk: () => Talk, Feelings: () => Feelings, Rewards: () => Rewards };
