import type { StoreProduct } from '@ama/contract';
import { Package, Plus } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { ProductForm } from '../components/ProductForm';
import { Button } from '../components/ui/Button';
import { Facts } from '../components/ui/Facts';
import { Paged } from '../components/ui/Paged';
import { Panel } from '../components/ui/Panel';
import { Pill } from '../components/ui/Pill';
import { dollars } from '../lib/format';
import { t } from '../lib/i18n';
import { fetchProducts, productPhotoUrl } from '../services/store.service';

function ProductPanel({ product }: { product: StoreProduct }): ReactNode {
  const [isEditing, setEditing] = useState(false);
  return (
    <Panel
      title={product.title}
      detail={product.description}
      badge={
        <Pill tone={product.isListed ? 'good' : 'quiet'}>
          {t(product.isListed ? 'products.listed' : 'products.hidden')}
        </Pill>
      }
    >
      {isEditing ? (
        <ProductForm product={product} onClose={() => setEditing(false)} />
      ) : (
        <div className="flex flex-wrap items-center gap-4">
          {product.photoId ? (
            <img
              src={productPhotoUrl(product)}
              alt=""
              className="size-16 rounded-xl object-cover"
            />
          ) : (
            <Package aria-hidden className="size-16 rounded-xl bg-tint p-5 text-link" />
          )}
          <Facts
            rows={[
              [t('products.price'), dollars(product.priceUsd)],
              [t('products.stock'), product.stock],
            ]}
          />
          <Button tone="plain" onClick={() => setEditing(true)}>
            {t('products.edit')}
          </Button>
        </div>
      )}
    </Panel>
  );
}

export function Products(): ReactNode {
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      {isAdding ? (
        <Panel title={t('products.add')}>
          <ProductForm onClose={() => setAdding(false)} />
        </Panel>
      ) : (
        <Button onClick={() => setAdding(true)}>
          <Plus aria-hidden size={18} />
          {t('products.add')}
        </Button>
      )}
      <Paged queryKey={['products']} fetchPage={fetchProducts} empty={t('products.empty')}>
        {(products) => products.map((item) => <ProductPanel key={item.id} product={item} />)}
      </Paged>
    </>
  );
}
