import { fromMinor, writePixCode } from '@ama/contract';
import { z } from 'zod';
import { html, type Html } from '../shell/html';
import { page } from '../shell/page';
import type { App, Sandbox } from '../shell/part';
import { pictureUrl, productsOf, type Product } from './catalogue/products';
import { stageOf } from './order.view';
import { COLOURS, type Colour } from './pictures/colours';
import { DRAWINGS, type Drawing } from './pictures/drawings';
import { drawPicture } from './pictures/picture';
import { recordsOf } from './records';
import { getShop, notFound } from './shops';
import { priceTag, productTable } from './shops.panel';

const params = z.object({ shopId: z.string(), id: z.string().default('') });
const pictureParams = z.object({
  drawing: z.enum(Object.keys(DRAWINGS) as Drawing[]),
  colour: z.enum(Object.keys(COLOURS) as Colour[]),
});

function productPage(sandbox: Sandbox, { shop, title, minor, variants }: Product): Html {
  const picture = new URL(pictureUrl(sandbox, variants[0]?.id ?? '')).pathname;
  const amount = fromMinor(BigInt(minor));
  const code =
    !shop.takesTransfer &&
    writePixCode({ key: shop.account, name: shop.name, city: 'Paraty', amount });
  return html`<section>
    <h2>${title}</h2>
    <img src="${picture}" alt="" width="240" height="240" />
    <p><strong>${priceTag(shop, minor)}</strong></p>
    ${
      code &&
      html`<p>Pix copia e cola:</p>
        <code>${code}</code>`
    }
  </section>`;
}

/** What a person sees of a shop: its range, a product, and where a parcel is. */
export function siteRoutes(app: App, sandbox: Sandbox): void {
  app.get(
    '/shop-pictures/:drawing/:colour',
    { schema: { params: pictureParams } },
    async ({ params: { drawing, colour } }, reply) => {
      const { default: sharp } = await import('sharp');
      return reply.type('image/png').send(
        await sharp(Buffer.from(drawPicture(drawing, colour)))
          .png()
          .toBuffer(),
      );
    },
  );

  function servePage(
    path: string,
    render: (products: Product[], id: string) => Html | undefined,
  ): void {
    app.get(`/shops/:shopId${path}`, { schema: { params } }, (request, reply) => {
      const shop = getShop(request.params.shopId);
      const body = render(productsOf(sandbox, shop), request.params.id);
      if (!body) throw notFound('page');
      return reply.type('text/html').send(page(shop.name, body));
    });
  }

  servePage('', (products) => html`<section>${productTable(sandbox, products, '')}</section>`);
  servePage('/products/:id', (products, id) => {
    const product = products.find((each) => each.id === id);
    return product && productPage(sandbox, product);
  });
  servePage('/orders/:id', (_, id) => {
    const order = recordsOf(sandbox).orders[id];
    return (
      order?.checkout &&
      html`<section>
        <h2>${id}</h2>
        <p>${order.checkout.title}: ${stageOf(order)}.</p>
      </section>`
    );
  });
}
