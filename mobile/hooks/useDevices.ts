import type { AskingDevice, Device, DeviceList, Outcome } from '@ama/contract';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { signer, type KeyRole } from '@/lib/signer';
import { describeDevice } from '@/lib/this-device';
import {
  approveDevice,
  cancelChange,
  enrolKey,
  fetchDevices,
  findAskingDevice,
  freezeAccount,
  revokeDevice,
  unfreezeAccount,
} from '@/services/devices.service';
import { askToConfirm, showToast } from '@/store/overlay.store';
import { useAccessAction, type Action } from './useAccess';
import { useFormat } from './useFormat';
import { useSigner } from './useSigner';

export const useDevices = (): UseQueryResult<DeviceList> =>
  useQuery({ queryKey: ['devices'], queryFn: fetchDevices });

/** Tells the member whether a signed change is done or has to wait. False if they did not sign. */
function useOutcomeToast(): (signed: { answer: Outcome } | null) => boolean {
  const { t } = useTranslation();
  const format = useFormat();
  return (signed) => {
    if (!signed) return false;
    const { effectiveAt } = signed.answer;
    const time = effectiveAt && format.dateTime(effectiveAt);
    showToast(time ? t('devices.takesEffect', { time }) : t('ui.done'));
    return true;
  };
}

export function useAddKey(): Action<KeyRole> {
  const { t } = useTranslation();
  const { signAndSend } = useSigner();
  const toast = useOutcomeToast();
  return useAccessAction(async (role) => {
    const key = await signer.createKey(role);
    if (!key) return;
    const intent = { purpose: 'addKey', publicKey: key.publicKey, method: key.method } as const;
    const device = await describeDevice();
    const signed = await signAndSend(intent, t('devices.addKeyReason'), (signature) =>
      enrolKey({ ...key, device, signed: signature }),
    );
    toast(signed);
  });
}

export function useRevokeDevice(): Action<Device> {
  const { t } = useTranslation();
  const { signAndSend } = useSigner();
  const toast = useOutcomeToast();
  return useAccessAction(async ({ id, name }) => {
    const title = t('devices.removeTitle', { name });
    const question = { title, message: t('devices.removeMessage'), isDestructive: true };
    if (!(await askToConfirm({ ...question, confirmLabel: t('devices.remove') }))) return;
    const intent = { purpose: 'revokeDevice', deviceId: id } as const;
    toast(await signAndSend(intent, title, (signed) => revokeDevice(id, signed)));
  });
}

export const useFindAskingDevice = (): Action<string, AskingDevice> =>
  useMutation({ mutationFn: findAskingDevice });

export function useApproveDevice(): Action<AskingDevice, boolean> {
  const { t } = useTranslation();
  const { signAndSend } = useSigner();
  const toast = useOutcomeToast();
  return useAccessAction(async ({ changeId, publicKeys, name }) => {
    const intent = { purpose: 'addDevice', changeId, publicKeys } as const;
    const reason = t('devices.approveTitle', { name });
    return toast(await signAndSend(intent, reason, (signed) => approveDevice(changeId, signed)));
  });
}

export function useCancelChange(): Action<string> {
  const { t } = useTranslation();
  const { signAndSend } = useSigner();
  return useAccessAction((changeId) =>
    signAndSend({ purpose: 'cancelChange', changeId }, t('devices.cancelChange'), (signed) =>
      cancelChange(changeId, signed),
    ),
  );
}

export function useFreeze(): Action {
  const { t } = useTranslation();
  return useAccessAction(async () => {
    const question = {
      title: t('freeze.title'),
      message: t('freeze.message'),
      isDestructive: true,
    };
    if (!(await askToConfirm({ ...question, confirmLabel: t('freeze.confirm') }))) return;
    await freezeAccount();
    showToast(t('freeze.frozen'));
  });
}

export function useUnfreeze(): Action {
  const { t } = useTranslation();
  const { signAndSend } = useSigner();
  return useAccessAction(() =>
    signAndSend({ purpose: 'unfreeze' }, t('freeze.unfreeze'), unfreezeAccount),
  );
}
