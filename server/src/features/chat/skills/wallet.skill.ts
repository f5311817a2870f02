import { COUNTRIES, FEE_BPS, formatDecimal, toDecimal } from '@ama/contract';
import { currentRate } from '../../../providers/partner/rates';
import { getAllowance, getWallet } from '../../wallet/wallet.service';
import { CURRENCY_NAMES } from '../asking';
import type { Skill, Turn } from '../skill';

const balanceSkill: Skill = {
  name: 'balance',
  intents: ['balance'],
  async answer(deps, { member }) {
    const { balanceUsd } = await getWallet(deps, member.id);
    return {
      phrase: ({ money }) => ({
        en: `Your balance is ${money(balanceUsd)}.`,
        es: `Tu saldo es de ${money(balanceUsd)}.`,
        pt: `Seu saldo é de ${money(balanceUsd)}.`,
      }),
    };
  },
};

const limitsSkill: Skill = {
  name: 'limits',
  intents: ['limits'],
  async answer(deps, { member }) {
    const { limitUsd, leftUsd, moreAt } = await getAllowance(deps, member.id);
    return {
      phrase: ({ money, time }) => ({
        en: `You can send up to ${money(limitUsd)} in any 24 hours. You have ${money(leftUsd)} left${moreAt ? `, and more from ${time(moreAt)}` : ''}.`,
        es: `Puedes enviar hasta ${money(limitUsd)} cada 24 horas. Te quedan ${money(leftUsd)}${moreAt ? `, y tendrás más desde el ${time(moreAt)}` : ''}.`,
        pt: `Você pode enviar até ${money(limitUsd)} a cada 24 horas. Restam ${money(leftUsd)}${moreAt ? `, e haverá mais a partir de ${time(moreAt)}` : ''}.`,
      }),
    };
  },
};

const feesSkill: Skill = {
  name: 'fees',
  intents: ['fees'],
  answer: async () => ({
    phrase: (voice) => {
      const percent = (bps: number): string =>
        `${formatDecimal(toDecimal(BigInt(bps), 2), voice, 0, 2)}%`;
      const [rail, member, topup, stock] = [
        FEE_BPS.rail,
        FEE_BPS.member,
        FEE_BPS.topup,
        FEE_BPS.stock,
      ].map(percent);
      return {
        en: `Payments to a bank account cost ${rail}, rounded up to the cent. Sending to a member costs ${member}, topping up ${topup} and stocks ${stock}. Every card shows its fee before you approve.`,
        es: `Los pagos a una cuenta bancaria cuestan ${rail}, redondeado al centavo hacia arriba. Enviar a un miembro cuesta ${member}, recargar ${topup} y las acciones ${stock}. Cada tarjeta muestra su comisión antes de aprobar.`,
        pt: `Pagamentos para conta bancária custam ${rail}, arredondado para cima no centavo. Enviar para um membro custa ${member}, recarregar ${topup} e ações ${stock}. Todo cartão mostra a tarifa antes de você aprovar.`,
      };
    },
  }),
};

const rateCurrency = ({ member, reading }: Turn): keyof typeof CURRENCY_NAMES =>
  reading.currency && reading.currency !== 'USD'
    ? reading.currency
    : COUNTRIES[member.country].currency;

const rateSkill: Skill = {
  name: 'rate',
  intents: [],
  claims: (turn) =>
    turn.reading.intent === 'search' &&
    turn.reading.topic === 'rate' &&
    rateCurrency(turn) !== 'USD',
  async answer(deps, turn) {
    const currency = rateCurrency(turn);
    const rate = await currentRate(deps, currency);
    const name = CURRENCY_NAMES[currency];
    return {
      phrase: (voice) => {
        const figure = formatDecimal(rate, voice, 2, 4);
        return {
          en: `Our rate right now is ${figure} ${name.en} to the dollar. A card holds its rate for 60 seconds.`,
          es: `Nuestra tasa ahora es de ${figure} ${name.es} por dólar. Una tarjeta mantiene su tasa 60 segundos.`,
          pt: `Nossa cotação agora é de ${figure} ${name.pt} por dólar. Um cartão mantém a cotação por 60 segundos.`,
        };
      },
    };
  },
};

export const walletSkills: Skill[] = [balanceSkill, limitsSkill, feesSkill, rateSkill];
