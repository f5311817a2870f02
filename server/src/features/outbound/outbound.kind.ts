import type { OutboundRequest, OutboundTerms } from '@ama/contract';
import type { CardKindModule } from '../../cards';
import { prepareDraft } from './drafting.service';
import { sendDraft } from './sending.service';

export const outboundKind: CardKindModule<OutboundRequest, OutboundTerms> = {
  kind: 'outboundMessage',
  funding: 'none',
  prepare: prepareDraft,
  execute: (deps, { userId, terms }) => sendDraft(deps, userId, terms),
};
