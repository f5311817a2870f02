import { reasonedSchema } from '@ama/contract';
import type { ReactNode } from 'react';
import { useChange } from '../hooks/useChange';
import { useForm, type Submission } from '../hooks/useForm';
import { t } from '../lib/i18n';
import { Button } from './ui/Button';
import { Field } from './ui/Field';

export interface Choice {
  label: string;
  isAdverse?: boolean;
  decide: (reason: string, text: Submission['text']) => Promise<unknown>;
}

interface Props {
  choices: Choice[];
  reasonLabel?: string;
  /** Further fields, which a choice reads with `text`. */
  children?: ReactNode;
}

/** An inline decision, which cannot be made without a reason. */
export function Decision({ choices, reasonLabel, children }: Props): ReactNode {
  const change = useChange((decide: () => Promise<unknown>) => decide());
  const form = useForm(
    ({ text }) => reasonedSchema.safeParse({ reason: text('reason') }),
    ({ reason }, { text, form: element }) => {
      const choice = choices.find(({ label }) => label === text('choice'));
      change.mutate(async () => choice?.decide(reason, text), { onSuccess: () => element.reset() });
    },
  );
  return (
    <form onSubmit={form.onSubmit} className="flex flex-wrap items-start gap-3">
      {/* Enter presses a form's first button. A disabled one keeps it from choosing a verdict. */}
      <button type="submit" disabled hidden />
      {children}
      <Field
        name="reason"
        maxLength={500}
        label={reasonLabel ?? t('common.reason')}
        error={form.isWrong('reason') && t('common.reasonNeeded')}
      />
      {choices.map(({ label, isAdverse }) => (
        <Button
          key={label}
          type="submit"
          name="choice"
          value={label}
          tone={isAdverse ? 'danger' : 'primary'}
          disabled={change.isPending}
          className="mt-6"
        >
          {label}
        </Button>
      ))}
    </form>
  );
}
