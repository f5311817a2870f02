import type { Skill } from '../skill';

export const connectionsSkills: Skill[] = [];
