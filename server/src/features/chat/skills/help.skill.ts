import type { Skill } from '../skill';

export const helpSkills: Skill[] = [];
