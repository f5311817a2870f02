import { findStock, type CommunityPost } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SharingSwitch } from '@/components/community/SharingSwitch';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { usePosts } from '@/hooks/useCommunity';
import { useFormat } from '@/hooks/useFormat';

function PostRow({ market, symbolOrItem, side, createdAt }: CommunityPost): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const stock = market === 'stock' ? findStock(symbolOrItem) : undefined;
  const stockIcon = side === 'buy' ? 'add-outline' : 'remove-outline';
  return (
    <Row
      leading={
        <Avatar
          icon={market === 'stock' ? stockIcon : 'bag-handle-outline'}
          tone={side === 'buy' ? 'accent' : 'neutral'}
        />
      }
      title={stock ? `${stock.name} (${stock.symbol})` : symbolOrItem}
      detail={`${t(`community.${side}`)} · ${format.date(createdAt)}`}
    />
  );
}

export default function CommunityScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('tabs.community')} isScrollable={false}>
      <PagedList
        query={usePosts()}
        header={<SharingSwitch />}
        renderRow={(post) => <PostRow {...post} />}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('community.empty')}
            message={t('community.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
