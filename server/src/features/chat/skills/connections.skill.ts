import type { Skill } from '../skill';
import { acting } from './connections/acting';
import { booking } from './connections/booking';
import { catchingUp, lookingAhead } from './connections/catching-up';
import { linking } from './connections/linking';
import { replying } from './connections/replying';

export const connectionsSkills: Skill[] = [
  replying,
  booking,
  acting,
  catchingUp,
  lookingAhead,
  linking,
];
