import { passcodeSchema } from '@ama/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import type { PasscodeQuestion } from '@/store/passcode.store';
import { DialogButtons } from './DialogButtons';

const entrySchema = z.object({ passcode: passcodeSchema, repeated: z.string() });
const choiceSchema = entrySchema.refine(({ passcode, repeated }) => passcode === repeated, {
  message: 'signer.mismatch',
  path: ['repeated'],
});

const SECRET = { secureTextEntry: true, autoCapitalize: 'none', autoComplete: 'off' } as const;

type PasscodeDialogProps = PasscodeQuestion & { answer: (passcode: string | null) => void };

export default function PasscodeDialog(question: PasscodeDialogProps): ReactElement {
  const { t } = useTranslation();
  const isChoosing = question.mode === 'choose';
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(isChoosing ? choiceSchema : entrySchema),
    defaultValues: { passcode: '', repeated: '' },
  });
  const submit = handleSubmit(({ passcode }) => question.answer(passcode));
  const cancel = (): void => question.answer(null);

  return (
    <Dialog
      title={t(isChoosing ? 'signer.chooseTitle' : 'signer.enterTitle')}
      message={isChoosing ? t('signer.chooseMessage') : question.reason}
      onClose={cancel}
    >
      <Field
        {...SECRET}
        autoFocus
        control={control}
        name="passcode"
        label={t('signer.passcode')}
        testID="passcode"
        onSubmitEditing={() => (isChoosing ? setFocus('repeated') : submit())}
      />
      {isChoosing && (
        <Field
          {...SECRET}
          control={control}
          name="repeated"
          label={t('signer.repeat')}
          testID="passcode-repeated"
          onSubmitEditing={() => submit()}
        />
      )}
      <DialogButtons label={t('ui.continue')} onConfirm={submit} onCancel={cancel} />
    </Dialog>
  );
}
