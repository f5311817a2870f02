import type { Translated } from '@ama/contract';
import { reader } from './i18n';

/** The server names audits and case problems in English, as it stores and logs them. */
// prettier-ignore
const FINDINGS: Record<string, Omit<Translated, 'en'>> = {
  'Postings sum to zero': { es: 'Los asientos suman cero', pt: 'Os lançamentos somam zero' },
  'Balances equal their entries': { es: 'Los saldos coinciden con sus asientos', pt: 'Os saldos batem com os lançamentos' },
  'Every payment out was signed': { es: 'Cada pago saliente fue firmado', pt: 'Todo pagamento de saída foi assinado' },
  'Reserves cover balances': { es: 'Las reservas cubren los saldos', pt: 'As reservas cobrem os saldos' },
  'Interest matches balances': { es: 'Los intereses corresponden a los saldos', pt: 'O rendimento corresponde aos saldos' },
  'Holdings match the issuer’s': { es: 'Las tenencias coinciden con las del emisor', pt: 'As posições batem com as do emissor' },
  'Stores hold what their orders add up to': { es: 'El saldo de cada tienda coincide con sus pedidos', pt: 'O saldo de cada loja bate com seus pedidos' },
  'Top-ups match the Pix statement': { es: 'Las recargas coinciden con el extracto de Pix', pt: 'As recargas batem com o extrato do Pix' },
  'Top-ups match the partner statement': { es: 'Las recargas coinciden con el extracto del socio', pt: 'As recargas batem com o extrato do parceiro' },
  'Each top-up credit has its payment': { es: 'Cada recarga acreditada tiene su pago', pt: 'Cada recarga creditada tem seu pagamento' },
  'Payouts and returns match the partner’s statement': { es: 'Los pagos y las devoluciones coinciden con el extracto del socio', pt: 'Os pagamentos e as devoluções batem com o extrato do parceiro' },
  'Paid, and the shop has not confirmed': { es: 'Pagado, y la tienda no ha confirmado', pt: 'Pago, e a loja não confirmou' },
  'Confirmed, and not delivered': { es: 'Confirmado y sin entregar', pt: 'Confirmado e não entregue' },
  'Cancelled, and the shop has not sent the money back': { es: 'Cancelado, y la tienda no ha devuelto el dinero', pt: 'Cancelado, e a loja não devolveu o dinheiro' },
  'The shop has not answered a refund request': { es: 'La tienda no ha respondido a una solicitud de reembolso', pt: 'A loja não respondeu a um pedido de reembolso' },
  'The bank refused to send it back': { es: 'El banco se negó a devolverlo', pt: 'O banco recusou a devolução' },
};

/** In the operator's language, or as it came if it is new here. */
export const finding = (english: string): string =>
  reader.language === 'en' ? english : (FINDINGS[english]?.[reader.language] ?? english);
