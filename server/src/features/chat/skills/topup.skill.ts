import type { Skill } from '../skill';

export const topupSkills: Skill[] = [];
