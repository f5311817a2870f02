import { amountSchema, writeMemberCode, type User } from '@ama/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type Svg from 'react-native-svg';
import * as z from 'zod';
import { AmountField } from '@/components/ui/AmountField';
import { Button } from '@/components/ui/Button';
import { CopyRow } from '@/components/ui/CopyRow';
import { Group } from '@/components/ui/Group';
import { Panel } from '@/components/ui/Panel';
import { QrCode } from '@/components/ui/QrCode';
import { Text } from '@/components/ui/Text';
import { useCopy } from '@/hooks/useCopy';
import { useFormat } from '@/hooks/useFormat';
import { saveFile } from '@/lib/save-file';
import { showToast } from '@/store/overlay.store';

const formSchema = z.object({
  amount: z
    .string()
    .refine((typed) => !typed || amountSchema.safeParse(typed).success, 'invalid_amount'),
});

const bytesOf = (base64: string): ArrayBuffer =>
  Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)).buffer;

export function ReceiveCode({ me }: { me: User }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const copy = useCopy();
  const drawing = useRef<Svg>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
    defaultValues: { amount: '' },
  });
  const amount = amountSchema.safeParse(useWatch({ control, name: 'amount' })).data;
  const code = writeMemberCode(me, amount);

  const share = (): void =>
    drawing.current?.toDataURL((png) =>
      saveFile('qr.png', 'image/png', bytesOf(png)).catch(() =>
        showToast(t('receive.shareFailed'), 'error'),
      ),
    );

  return (
    <>
      <Panel className="items-center">
        <QrCode ref={drawing} value={code} label={t('receive.codeLabel')} />
        <Text variant="heading" className="text-center">
          {me.name}
        </Text>
        <Text tone="muted" isTabular className="text-center" testID="receive-amount">
          {amount ? format.usd(amount) : t('receive.anyAmount')}
        </Text>
      </Panel>
      <AmountField control={control} name="amount" label={t('receive.amount')} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="tinted"
          className="grow"
          icon="copy-outline"
          label={t('receive.copy')}
          onPress={() => handleSubmit(() => copy(code))()}
        />
        <Button
          className="grow"
          icon="share-outline"
          label={t('receive.share')}
          onPress={() => handleSubmit(share)()}
        />
      </View>
      {!!me.handle && (
        <Group footnote={t('receive.footnote')}>
          <CopyRow label={t('receive.handle')} value={`@${me.handle}`} />
        </Group>
      )}
    </>
  );
}
