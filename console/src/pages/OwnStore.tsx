import { storeSettingsSchema } from '@ama/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StorePanel } from '../components/StorePanel';
import { Button } from '../components/ui/Button';
import { Field } from '../components/ui/Field';
import { Loaded } from '../components/ui/Loaded';
import { useChange } from '../hooks/useChange';
import { useForm } from '../hooks/useForm';
import { t } from '../lib/i18n';
import { typedDecimal } from '../lib/typed';
import { fetchStore, setShipping } from '../services/store.service';

export function OwnStore(): ReactNode {
  const own = useQuery({ queryKey: ['store'], queryFn: fetchStore });
  const save = useChange(setShipping);
  const form = useForm(
    ({ text }) => storeSettingsSchema.safeParse({ shippingUsd: typedDecimal(text('shippingUsd')) }),
    ({ shippingUsd }) => save.mutate(shippingUsd),
  );
  return (
    <Loaded query={own}>
      {(store) => (
        <StorePanel store={store}>
          <form onSubmit={form.onSubmit} className="flex max-w-md items-start gap-3">
            <Field
              name="shippingUsd"
              inputMode="decimal"
              label={t('stores.shipping')}
              defaultValue={store.shippingUsd}
              error={form.isWrong('shippingUsd') && t('common.amountNeeded')}
            />
            <Button type="submit" disabled={save.isPending} className="mt-6">
              {t('common.save')}
            </Button>
          </form>
        </StorePanel>
      )}
    </Loaded>
  );
}
