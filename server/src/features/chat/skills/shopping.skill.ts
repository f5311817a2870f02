import type { Skill } from '../skill';

export const shoppingSkills: Skill[] = [];
