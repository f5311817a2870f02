import {
  draftTextSchema,
  emailAddressSchema,
  SUBJECT_CHARS,
  type CardEdit,
  type OutboundRequest,
  type OutboundTerms,
} from '@ama/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { ErrorNotice } from '@/components/ui/Notice';
import { useEditCard } from '@/hooks/useCard';

const D = /\d/;
const WHEN_MASK = [D, D, D, D, '-', D, D, '-', D, D, ' ', D, D, ':', D, D];

const formSchema = z.object({
  text: draftTextSchema,
  to: emailAddressSchema.optional(),
  subject: z.string().optional(),
  startsAt: z
    .string()
    .refine(
      (typed) => typed.length === WHEN_MASK.length && isValid(parseISO(typed)),
      'draft.whenInvalid',
    )
    .transform((typed) => parseISO(typed).toISOString())
    .optional(),
});

function valuesOf(request: OutboundRequest, terms: OutboundTerms): z.input<typeof formSchema> {
  const { text } = request;
  if (terms.event) return { text, startsAt: lightFormat(terms.event.startsAt, 'yyyy-MM-dd HH:mm') };
  return terms.subject === null
    ? { text }
    : { text, to: terms.counterparty.account, subject: terms.subject };
}

interface DraftEditorProps {
  request: OutboundRequest;
  terms: OutboundTerms;
  onClose: () => void;
}

/** A dialog, so that Send cannot be pressed while the screen shows words that are not yet in the terms. */
export function DraftEditor({ request, terms, onClose }: DraftEditorProps): ReactElement {
  const { t } = useTranslation();
  const edit = useEditCard(terms.cardId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: valuesOf(request, terms),
  });
  const { isDirty } = formState;
  const save = handleSubmit((values: CardEdit) => edit.mutate(values, { onSuccess: onClose }));
  return (
    <Dialog title={t('draft.edit')} onClose={() => isDirty || onClose()}>
      {terms.channel === 'email' && (
        <>
          <Field
            control={control}
            name="to"
            label={t('draft.to')}
            inputMode="email"
            autoCapitalize="none"
          />
          <Field
            control={control}
            name="subject"
            label={t('draft.subject')}
            maxLength={SUBJECT_CHARS}
          />
        </>
      )}
      <Field
        control={control}
        name="text"
        label={t(terms.event ? 'draft.eventName' : 'draft.text')}
        multiline={!terms.event}
      />
      {!!terms.event && (
        <Field
          control={control}
          name="startsAt"
          label={t('draft.when')}
          hint={t('draft.whenHint')}
          mask={WHEN_MASK}
          inputMode="numeric"
        />
      )}
      <ErrorNotice error={edit.error} />
      <Button label={t('ui.save')} isBusy={edit.isPending} onPress={() => void save()} />
      <Button variant="bare" label={t('ui.cancel')} onPress={onClose} />
    </Dialog>
  );
}
