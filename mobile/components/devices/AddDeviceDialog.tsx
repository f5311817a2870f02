import { deviceCodeSchema, type AskingDevice } from '@ama/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DialogButtons } from '@/components/access/DialogButtons';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { useApproveDevice, useFindAskingDevice } from '@/hooks/useDevices';

const CODE_MASK = [...'0000 0000'].map((mark) => (mark === ' ' ? mark : /\d/));

interface DialogProps {
  onClose: () => void;
}

function ApproveDevice({ device, onClose }: DialogProps & { device: AskingDevice }): ReactElement {
  const { t } = useTranslation();
  const approve = useApproveDevice();
  const submit = (): void =>
    approve.mutate(device, { onSuccess: (isSigned) => isSigned && onClose() });
  return (
    <Dialog title={t('devices.approveTitle', { name: device.name })} onClose={onClose}>
      <Notice tone="warning" text={t('devices.approveWarning')} />
      <ErrorNotice error={approve.error} />
      <DialogButtons
        label={t('devices.approve')}
        isBusy={approve.isPending}
        onConfirm={submit}
        onCancel={onClose}
      />
    </Dialog>
  );
}

/** Takes the code that a new device shows, names that device, and signs it in. */
export function AddDeviceDialog({ onClose }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const find = useFindAskingDevice();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(deviceCodeSchema),
    defaultValues: { code: '' },
  });
  const submit = handleSubmit(({ code }) => find.mutate(code));
  if (find.data) return <ApproveDevice device={find.data} onClose={onClose} />;
  return (
    <Dialog title={t('devices.add')} message={t('devices.addHow')} onClose={onClose}>
      <Field
        isLarge
        autoFocus
        control={control}
        name="code"
        label={t('devices.code')}
        mask={CODE_MASK}
        keyboardType="number-pad"
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={find.error} />
      <DialogButtons
        label={t('ui.continue')}
        isBusy={find.isPending}
        onConfirm={submit}
        onCancel={onClose}
      />
    </Dialog>
  );
}
