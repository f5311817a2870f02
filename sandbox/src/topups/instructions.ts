import {
  cbuFrom,
  clabeCheckDigit,
  writeBrebCode,
  type COLLECTION_CALL,
  type TopupInstructions,
} from '@ama/contract';
import { randomBytes } from 'node:crypto';
import type { z } from 'zod';
import type { Sandbox } from '../shell/part';
import { accountsOf, BENEFICIARY as beneficiary, randomDigits } from './accounts';

type CollectionRequest = z.infer<typeof COLLECTION_CALL.request>;

const US_ACCOUNT = { bank: 'Sandbox Bank', routingNumber: '110000000', account: '4000123456' };
const AR_ACCOUNT = { bank: 'Banco Sandbox', account: cbuFrom('0000999', '0000012345678') };
const PAGO_MOVIL = { bank: '0105 Mercantil', phone: '04140000000', taxId: 'J-000000000' };

function clabeOf(sandbox: Sandbox, customerId: string): string {
  const digits = `646180${randomDigits(11)}`;
  return (accountsOf(sandbox).clabes[customerId] ??= digits + clabeCheckDigit(digits));
}

export function issueInstructions(
  sandbox: Sandbox,
  { rail, customerId, customerPhone, amount, currency }: CollectionRequest,
): { matchKey: string; instructions: TopupInstructions } {
  switch (rail) {
    case 'clabe': {
      const clabe = clabeOf(sandbox, customerId);
      const reference = randomDigits(7);
      return {
        matchKey: clabe,
        instructions: { rail, clabe, bank: 'STP', beneficiary, reference },
      };
    }
    case 'breb': {
      const key = `@ama${randomDigits(10)}`;
      const qr = writeBrebCode({ key, name: beneficiary, amount });
      return { matchKey: key, instructions: { rail, key, beneficiary, qr } };
    }
    case 'pagoMovil':
      return { matchKey: customerPhone, instructions: { rail, ...PAGO_MOVIL } };
    case 'boQr': {
      // Real codes are encrypted by the bank, so only their shape can be imitated.
      const id = randomBytes(12).toString('hex');
      const qr = `${randomBytes(96).toString('base64')}|${id}`;
      return { matchKey: id, instructions: { rail, beneficiary, qr } };
    }
    case 'bankTransfer': {
      const reference = `AMA${randomDigits(9)}`;
      const account = currency === 'USD' ? US_ACCOUNT : AR_ACCOUNT;
      return { matchKey: reference, instructions: { rail, ...account, beneficiary, reference } };
    }
  }
}
