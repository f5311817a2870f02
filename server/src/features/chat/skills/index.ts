import type { Intent } from '@ama/assistant';
import type { Skill, Turn } from '../skill';
import { activitySkill } from './activity.skill';
import { connectionsSkills } from './connections.skill';
import { helpSkills } from './help.skill';
import { qrSkills } from './qr.skill';
import { sendSkill } from './send.skill';
import { shoppingSkills } from './shopping.skill';
import { statusSkill } from './status.skill';
import { stocksSkills } from './stocks.skill';
import { talkSkill } from './talk.skill';
import { topupSkills } from './topup.skill';
import { walletSkills } from './wallet.skill';

const SKILLS: Skill[] = [
  sendSkill,
  activitySkill,
  statusSkill,
  ...qrSkills,
  ...topupSkills,
  ...stocksSkills,
  ...walletSkills,
  ...shoppingSkills,
  ...connectionsSkills,
  ...helpSkills,
];

export const skillFor = (intent: Intent): Skill =>
  SKILLS.find(({ intents }) => intents.includes(intent)) ?? talkSkill;

/** The skill that takes this message whatever its intent. The one that spoke last is asked first. */
export const claimantOf = (
  lastName: string | undefined,
  turnOf: (skill: Skill) => Turn,
): Skill | undefined =>
  [...SKILLS.filter(({ name }) => name === lastName), ...SKILLS].find((skill) =>
    skill.claims?.(turnOf(skill)),
  );
