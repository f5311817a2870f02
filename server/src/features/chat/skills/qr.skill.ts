import type { Skill } from '../skill';

export const qrSkills: Skill[] = [];
