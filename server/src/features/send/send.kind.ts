import type { SendRequest, SendTerms } from '@ama/contract';
import type { CardKindModule } from '../../cards';
import { getRecipient } from '../recipients/recipients.service';
import { offerTransfer } from './pricing.service';
import { executeTransfer } from './transfer';

export const sendKind: CardKindModule<SendRequest, SendTerms> = {
  kind: 'send',
  funding: 'payment',
  prepare: async (deps, member, request) =>
    offerTransfer(deps, member, await getRecipient(deps, member.id, request.recipientId), request),
  execute: executeTransfer,
};
