import { apyBpsSchema, formatDecimal, fromMinor, toMinor } from '@ama/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Decision } from '../components/Decision';
import { Field } from '../components/ui/Field';
import { Loaded } from '../components/ui/Loaded';
import { Panel } from '../components/ui/Panel';
import { reader, t } from '../lib/i18n';
import { typedDecimal } from '../lib/typed';
import { fetchRate, setRate } from '../services/compliance.service';

// Basis points are to a percentage what cents are to dollars.
const toPercent = (bps: number): string => formatDecimal(fromMinor(BigInt(bps)), reader);
const toBps = (percent: string): number => Number(toMinor(typedDecimal(percent)));

export function Interest(): ReactNode {
  const rate = useQuery({ queryKey: ['rate'], queryFn: fetchRate });
  const label = t('interest.next', { max: toPercent(apyBpsSchema.maxValue ?? 0) });
  return (
    <Loaded query={rate}>
      {({ apyBps }) => (
        <Panel title={t('interest.current', { percent: toPercent(apyBps) })}>
          <Decision
            choices={[
              {
                label: t('interest.set'),
                decide: (reason, text) => setRate(toBps(text('percent')), reason),
              },
            ]}
          >
            <Field
              name="percent"
              required
              inputMode="decimal"
              pattern="\s*\d{1,2}([.,]\d{1,2})?\s*%?\s*"
              label={label}
              title={label}
            />
          </Decision>
        </Panel>
      )}
    </Loaded>
  );
}
