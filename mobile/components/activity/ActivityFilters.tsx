import { TRANSACTION_KINDS, TRANSACTION_STATUSES } from '@ama/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Panel } from '@/components/ui/Panel';
import type { ActivityChoice } from '@/hooks/useActivity';
import { PERIODS } from '@/lib/periods';

const OPTIONS = { kind: TRANSACTION_KINDS, status: TRANSACTION_STATUSES, period: PERIODS };
type Facet = keyof typeof OPTIONS;

interface ActivityFiltersProps {
  choice: ActivityChoice;
  onChange: (choice: ActivityChoice) => void;
}

/** A chip for each filter, which unfolds its choices below. */
export function ActivityFilters({ choice, onChange }: ActivityFiltersProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<Facet>();
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-x-2">
        {(Object.keys(OPTIONS) as Facet[]).map((facet) => (
          <Chip
            key={facet}
            icon={choice[facet] ? 'checkmark' : 'chevron-down'}
            label={t(`activity.${facet}.${choice[facet] ?? 'label'}`)}
            onPress={() => setOpen(open === facet ? undefined : facet)}
          />
        ))}
      </View>
      {open && (
        <Panel>
          <View
            role="radiogroup"
            aria-label={t(`activity.${open}.label`)}
            className="flex-row flex-wrap gap-x-2"
          >
            {[undefined, ...OPTIONS[open]].map((option) => (
              <Chip
                key={option ?? 'any'}
                label={t(`activity.${open}.${option ?? 'any'}`)}
                isSelected={choice[open] === option}
                onPress={() => {
                  onChange({ ...choice, [open]: option });
                  setOpen(undefined);
                }}
              />
            ))}
          </View>
        </Panel>
      )}
    </View>
  );
}
