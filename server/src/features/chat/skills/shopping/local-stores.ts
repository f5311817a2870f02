import type { Deps } from '../../../../cards';
import { orderNews, ORDERS_LINK } from '../../../store/orders.phrases';
import { listPurchases } from '../../../store/orders.service';
import type { Turn } from '../../skill';
import type { Reply } from './conversation';
import { CHIPS, SAY } from './phrases';

/** Where the Buy tab's stores are the only ones, a wish leads there and "my order" is one of theirs. */
export async function answerForLocalStores(deps: Deps, { member, reading }: Turn): Promise<Reply> {
  if (!['orderStatus', 'orderCancel', 'orderRefund'].includes(reading.intent))
    return { phrase: SAY.inLaPaz, chips: [CHIPS.stores] };
  const [latest] = (await listPurchases(deps, member.id, { limit: 1 })).items;
  return latest
    ? { phrase: orderNews(latest), chips: [ORDERS_LINK] }
    : { phrase: SAY.noOrdersYet, chips: [CHIPS.stores] };
}
