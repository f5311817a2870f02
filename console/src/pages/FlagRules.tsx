import { FLAG_RULES } from '@ama/contract';
import type { ReactNode } from 'react';
import { Decision } from '../components/Decision';
import { Facts } from '../components/ui/Facts';
import { Field } from '../components/ui/Field';
import { Paged } from '../components/ui/Paged';
import { Panel } from '../components/ui/Panel';
import { dollars } from '../lib/format';
import { t } from '../lib/i18n';
import { fetchListedNames, listName, unlistName } from '../services/compliance.service';

const { largeFirstPayment, manyPayments } = FLAG_RULES;

export const FlagRules = (): ReactNode => (
  <>
    <Panel title={t('rules.held')}>
      <Facts
        rows={[
          [
            t('rule.largeFirstPayment'),
            t('rules.large', { amount: dollars(largeFirstPayment.fromUsd) }),
          ],
          [t('rule.manyPayments'), t('rules.many', { ...manyPayments })],
          [t('rule.listedName'), t('rules.listed')],
        ]}
      />
    </Panel>
    <Panel title={t('rules.add')}>
      <Decision
        choices={[
          { label: t('rules.add'), decide: (reason, text) => listName(text('name'), reason) },
        ]}
      >
        <Field name="name" required maxLength={120} label={t('rules.name')} />
      </Decision>
    </Panel>
    <Paged queryKey={['listedNames']} fetchPage={fetchListedNames} empty={t('rules.empty')}>
      {(names) =>
        names.map(({ id, name }) => (
          <Panel key={id} title={name}>
            <Decision
              choices={[
                {
                  label: t('rules.remove'),
                  isAdverse: true,
                  decide: (reason) => unlistName(id, reason),
                },
              ]}
            />
          </Panel>
        ))
      }
    </Paged>
  </>
);
