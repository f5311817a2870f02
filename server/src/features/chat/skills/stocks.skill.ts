import type { Skill } from '../skill';

export const stocksSkills: Skill[] = [];
