import { COUNTRIES, type Country, type TopupInstructions } from '@ama/contract';

export type InstructionField = [name: string, value: string];

function fieldsByName(instructions: TopupInstructions): Record<string, string | undefined> {
  switch (instructions.rail) {
    case 'pix':
      return { pixCode: instructions.qr };
    case 'clabe': {
      const { clabe, bank, beneficiary, reference } = instructions;
      return { clabe, bank, beneficiary, reference };
    }
    case 'breb':
      return { key: instructions.key, beneficiary: instructions.beneficiary };
    case 'pagoMovil':
      return { bank: instructions.bank, phone: instructions.phone, taxId: instructions.taxId };
    case 'boQr':
      return { beneficiary: instructions.beneficiary };
    case 'bankTransfer': {
      const { routingNumber, account, bank, beneficiary, reference } = instructions;
      const numbers = routingNumber ? { routingNumber, account } : { cbu: account };
      return { ...numbers, reference, bank, beneficiary };
    }
  }
}

/** What to copy, in the order that a bank's app asks for it. Names are keys of `topup.fields`. */
export const instructionFields = (instructions: TopupInstructions): InstructionField[] =>
  Object.entries(fieldsByName(instructions)).filter(
    (field): field is InstructionField => field[1] !== undefined,
  );

/** As the country's banks take it. A field for whole Colombian pesos would read ",00" as hundreds. */
export function amountToPaste(amount: string, country: Country): string {
  const { currency, decimalMark } = COUNTRIES[country];
  return (currency === 'COP' ? amount.replace(/\.00$/, '') : amount).replace('.', decimalMark);
}
