import { productDraftSchema, Refusal, type ProductDraft, type StoreProduct } from '@ama/contract';
import { useState, type ReactNode } from 'react';
import { useChange } from '../hooks/useChange';
import { useForm } from '../hooks/useForm';
import { t } from '../lib/i18n';
import { typedCount, typedDecimal } from '../lib/typed';
import { saveProduct, uploadPhoto } from '../services/store.service';
import { Button } from './ui/Button';
import { Field } from './ui/Field';

interface Props {
  product?: StoreProduct;
  onClose: () => void;
}

export function ProductForm({ product, onClose }: Props): ReactNode {
  const [opened] = useState(product);
  // Kept so that, after a refused photo, saving again edits the product and does not add a twin.
  const [saved, setSaved] = useState<StoreProduct>();
  const save = useChange(async ({ draft, photo }: { draft: ProductDraft; photo: File }) => {
    const result = await saveProduct(draft, saved ?? opened).catch((error: unknown) => {
      // The operator has now been told the new count, so their next save stands.
      const stock = error instanceof Refusal && error.params.stock;
      if (stock && opened) setSaved({ ...opened, stock: Number(stock) });
      throw error;
    });
    setSaved({ ...result, stock: draft.stock });
    if (photo.size > 0) await uploadPhoto(result.id, photo);
  });
  const form = useForm(
    ({ text }) =>
      productDraftSchema.safeParse({
        title: text('title'),
        description: text('description'),
        priceUsd: typedDecimal(text('priceUsd')),
        stock: typedCount(text('stock')),
        isListed: text('isListed') !== '',
      }),
    (draft, { data }) =>
      save.mutate({ draft, photo: data.get('photo') as File }, { onSuccess: onClose }),
  );
  return (
    <form onSubmit={form.onSubmit} className="grid gap-3 sm:grid-cols-2">
      <Field
        name="title"
        maxLength={120}
        label={t('products.name')}
        defaultValue={opened?.title}
        error={form.isWrong('title') && t('products.nameNeeded')}
      />
      <Field
        name="description"
        maxLength={1000}
        label={t('products.description')}
        defaultValue={opened?.description}
      />
      <Field
        name="priceUsd"
        inputMode="decimal"
        label={t('products.price')}
        defaultValue={opened?.priceUsd}
        error={form.isWrong('priceUsd') && t('common.amountNeeded')}
      />
      <Field
        name="stock"
        inputMode="numeric"
        label={t('products.stock')}
        defaultValue={opened?.stock}
        error={form.isWrong('stock') && t('products.stockNeeded')}
      />
      <Field name="photo" type="file" accept=".jpg,.jpeg,.png,.webp" label={t('products.photo')} />
      <label className="flex min-h-11 items-center gap-2 self-end font-medium">
        <input name="isListed" type="checkbox" defaultChecked={opened?.isListed ?? true} />
        {t('products.listed')}
      </label>
      <div className="flex gap-3">
        <Button type="submit" disabled={save.isPending}>
          {t('common.save')}
        </Button>
        <Button tone="plain" onClick={onClose}>
          {t('common.cancel')}
        </Button>
      </div>
    </form>
  );
}
