import { type Topup, type TopupInstructions } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CopyRow } from '@/components/ui/CopyRow';
import { Group } from '@/components/ui/Group';
import { Panel } from '@/components/ui/Panel';
import { QrCode } from '@/components/ui/QrCode';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useShare } from '@/hooks/useShare';
import { amountToPaste, instructionFields } from './instruction-fields';

const STEPS = [1, 2, 3];

interface InstructionsProps {
  topup: Topup;
  instructions: TopupInstructions;
}

export function Instructions({ topup, instructions }: InstructionsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const share = useShare();
  const amount = format.money(topup.localAmount, topup.currency);
  const fields = instructionFields(instructions).map(([name, value]) => ({
    name,
    value,
    label: t(`topup.fields.${name}`),
  }));
  const lines = [{ label: t('topup.fields.amount'), value: amount }, ...fields];
  const qr = 'qr' in instructions && <QrCode value={instructions.qr} label={t('topup.qr')} />;
  const isPaidOnlyByQr = instructions.rail === 'boQr';

  return (
    <>
      {isPaidOnlyByQr && qr}
      <Group>
        {fields.map(({ name, label, value }) => (
          <CopyRow key={name} label={label} value={value} testID={`topup-${name}`} />
        ))}
        <CopyRow
          label={t('topup.fields.amount')}
          value={amountToPaste(topup.localAmount, format.reader.country)}
          shown={amount}
        />
      </Group>
      {!isPaidOnlyByQr && qr}
      <Panel>
        {STEPS.map((step) => (
          <View key={step} className="flex-row gap-3">
            <Text variant="strong" tone="link" isTabular>
              {step}
            </Text>
            <Text className="flex-1">{t(`topup.rails.${topup.rail}.step${step}`)}</Text>
          </View>
        ))}
      </Panel>
      <Button
        variant="outlined"
        icon="share-outline"
        label={t('topup.share')}
        onPress={() => share(lines.map(({ label, value }) => `${label}: ${value}`).join('\n'))}
      />
    </>
  );
}
