import type { SourcesAttachment as Sources, WebSource } from '@ama/contract';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SOURCE_ICONS } from '@/components/connections/source-icons';
import { Group } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import { useInboxItems } from '@/hooks/useAlerts';
import { useEventTime } from '@/hooks/useEventTime';

const Framed = ({ children }: { children: ReactElement[] }): ReactElement => (
  <View className="w-full rounded-xl border border-hairline">
    <Group>{children}</Group>
  </View>
);

const WebSources = ({ links }: { links: WebSource[] }): ReactElement => (
  <Framed>
    {links.map(({ title, url, snippet }, index) => (
      <Row
        key={index}
        testID="source"
        title={`${index + 1}. ${title}`}
        detail={`${new URL(url).hostname} · ${snippet}`}
        trailing={<Icon name="open-outline" size={18} color="muted" />}
        onPress={() => void openURL(url)}
      />
    ))}
  </Framed>
);

function InboxSources({ ids }: { ids: string[] }): ReactElement {
  const { t } = useTranslation();
  const eventTime = useEventTime();
  const { data: items, isLoading } = useInboxItems(ids);
  if (isLoading) return <Spinner />;
  if (!items?.length) return <Notice text={t(items ? 'alerts.gone' : 'ui.offlineMessage')} />;
  return (
    <Framed>
      {items.map(({ id, source, senderName, title, summary, event }) => (
        <Row
          key={id}
          testID="source"
          icon={SOURCE_ICONS[source]}
          title={[senderName, title].filter(Boolean).join(' · ') || t('alerts.untitled')}
          detail={event ? eventTime(event) : summary}
          onPress={() => router.push(`/inbox/${id}`)}
        />
      ))}
    </Framed>
  );
}

export function SourcesAttachment({ attachment }: { attachment: Sources }): ReactElement {
  const { links, inboxIds } = attachment;
  return inboxIds.length > 0 ? <InboxSources ids={inboxIds} /> : <WebSources links={links} />;
}
