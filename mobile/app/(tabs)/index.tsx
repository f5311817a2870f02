import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AlertsBell } from '@/components/alerts/AlertsBell';
import { BalanceChip } from '@/components/chat/BalanceChip';
import { Composer } from '@/components/chat/Composer';
import { MessageList } from '@/components/chat/MessageList';
import { QuickActions } from '@/components/chat/QuickActions';
import { StandingNotice } from '@/components/chat/StandingNotice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useThread } from '@/hooks/useThread';

export default function ChatScreen(): ReactElement {
  const query = useThread();
  return (
    <Screen isTab isScrollable={false} header={<BalanceChip />} actions={<AlertsBell />}>
      <QuickActions />
      <View className="flex-1 bg-card">
        <StandingNotice />
        <QueryView query={query}>{(thread) => <MessageList thread={thread} />}</QueryView>
      </View>
      <Composer />
    </Screen>
  );
}
