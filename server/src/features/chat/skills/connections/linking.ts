import {
  CONNECTION_KINDS,
  type Connection,
  type ConnectionKind,
  type Translated,
} from '@ama/contract';
import { listConnections } from '../../../connections/linking.service';
import type { Answer, Choice, Skill } from '../../skill';

const NAMES: Record<ConnectionKind, Translated> = {
  messaging: { en: 'Messaging', es: 'Mensajería', pt: 'Mensagens' },
  email: { en: 'Email', es: 'Correo', pt: 'E-mail' },
  calendar: { en: 'Calendar', es: 'Calendario', pt: 'Agenda' },
};

const YOURS: Record<ConnectionKind | 'any', Translated> = {
  messaging: {
    en: 'your messaging account',
    es: 'tu cuenta de mensajería',
    pt: 'sua conta de mensagens',
  },
  email: { en: 'your email', es: 'tu correo', pt: 'seu e-mail' },
  calendar: { en: 'your calendar', es: 'tu calendario', pt: 'sua agenda' },
  any: {
    en: 'your messaging account or email',
    es: 'tu mensajería o tu correo',
    pt: 'suas mensagens ou seu e-mail',
  },
};

export const OPEN_CONNECTIONS: Choice = {
  label: { en: 'Connections', es: 'Conexiones', pt: 'Conexões' },
  href: '/connections',
};

export function askToLink(kind: ConnectionKind | null): Answer<never> {
  const { en, es, pt } = YOURS[kind ?? 'any'];
  return {
    phrase: {
      en: `To do that, link ${en} first.`,
      es: `Para eso, primero vincula ${es}.`,
      pt: `Para isso, vincule ${pt} primeiro.`,
    },
    chips: [OPEN_CONNECTIONS],
  };
}

function standingOf(connection?: Connection): Translated {
  if (connection?.status !== 'active')
    return { en: 'not linked', es: 'sin vincular', pt: 'sem vínculo' };
  if (connection.problem) return { en: 'needs attention', es: 'con problemas', pt: 'com problema' };
  return { en: 'active', es: 'conexión activa', pt: 'conexão ativa' };
}

const WHERE: Translated = {
  en: 'You can link or disconnect each one in Connections.',
  es: 'Puedes vincular o desconectar cada una en Conexiones.',
  pt: 'Você pode vincular ou desconectar cada uma em Conexões.',
};

export const linking: Skill = {
  name: 'connections',
  intents: ['connections'],
  async answer(deps, { member, language }) {
    const { items } = await listConnections(deps, member.id);
    const lines = CONNECTION_KINDS.map(
      (kind) =>
        `${NAMES[kind][language]}: ${standingOf(items.find((each) => each.kind === kind))[language]}`,
    );
    return { phrase: () => [...lines, WHERE[language]].join('\n'), chips: [OPEN_CONNECTIONS] };
  },
};
