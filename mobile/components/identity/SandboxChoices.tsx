import { IDENTITY_PHOTOS, KYC_STATUSES, type IdentityPhoto } from '@ama/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipChoice } from '@/components/send/ChipChoice';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { useSamplePhotos } from '@/hooks/useIdentity';
import type { IdentityControl } from './BirthDateField';

export function SamplePhotosOffer({
  onPhoto,
}: {
  onPhoto: (photo: IdentityPhoto, uri: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const samples = useSamplePhotos();
  const fill = (): void =>
    samples.mutate(undefined, {
      onSuccess: (uris) => IDENTITY_PHOTOS.forEach((photo) => onPhoto(photo, uris[photo])),
    });
  return (
    <>
      <Notice tone="accent" text={t('identity.sampleWhy')}>
        <Button
          isSmall
          variant="outlined"
          label={t('identity.sample')}
          isBusy={samples.isPending}
          onPress={fill}
        />
      </Notice>
      <ErrorNotice error={samples.error} />
    </>
  );
}

export function SandboxStatusChoice({ control }: { control: IdentityControl }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'sandboxStatus' }).field;
  return (
    <ChipChoice
      label={t('identity.sandboxStatus')}
      options={KYC_STATUSES.map((status) => ({
        value: status,
        label: t(`identity.status.${status}`),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
