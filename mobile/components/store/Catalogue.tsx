import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useCatalogue } from '@/hooks/useStore';
import { ProductPhoto } from './ProductPhoto';

export function Catalogue(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <PagedList
      query={useCatalogue()}
      header={<Text tone="muted">{t('buy.about')}</Text>}
      empty={
        <EmptyState icon="storefront-outline" title={t('buy.empty')} message={t('buy.emptyHint')} />
      }
      renderRow={(product) => (
        <Row
          leading={<ProductPhoto product={product} />}
          title={product.title}
          detail={`${product.stock > 0 ? format.usd(product.priceUsd) : t('buy.soldOut')} · ${product.storeName}`}
          onPress={() => router.push(`/store/product/${product.id}`)}
        />
      )}
    />
  );
}
