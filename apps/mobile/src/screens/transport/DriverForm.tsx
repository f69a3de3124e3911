import { driverRoutes, MAX_SEATS, type Driver } from '@lcs/contracts/api/drivers';
import { VEHICLE_TYPES } from '@lcs/contracts/api/trips';
import { typedCount } from '@lcs/contracts/fields';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { registerDriver } from '../../api/transport/driving';
import { Button, IconButton } from '../../components/common/Button';
import { toastError } from '../../components/common/toasts';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { RowCard } from '../../components/list/ListRow';
import { PhotoField } from '../../components/media/PhotoField';
import { useDraftForm } from '../../hooks/useDraftForm';
import { pickPdf } from '../../services/documents';

const { body } = driverRoutes.register;
const VEHICLE = body.extend({
  seats: typedCount.pipe(body.shape.seats),
  licencePhoto: z.array(z.string()),
  file: z.object({ uri: z.string() }).optional(),
});
const WITH_LICENCE = VEHICLE.refine(({ licencePhoto, file }) => file ?? licencePhoto[0], {
  path: ['licencePhoto'],
  message: 'required',
});
const USUAL_SEATS = 4;

export function DriverForm({
  driver,
  onSaved,
}: {
  driver?: Driver | null;
  onSaved?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useDraftForm('driver', {
    schema: driver ? VEHICLE : WITH_LICENCE,
    initial: {
      plate: driver?.plate ?? '',
      seats: String(driver?.seats ?? USUAL_SEATS),
      vehicleType: driver?.vehicleType ?? 'car',
      licencePhoto: [] as string[],
      file: undefined as { uri: string; name: string } | undefined,
    },
    unsaved: ['licencePhoto', 'file'],
    onSubmit: ({ licencePhoto: [photo], file, ...vehicle }) =>
      registerDriver(vehicle, file?.uri ?? photo).then(onSaved),
  });
  const file = form.field('file');
  return (
    <>
      <TextField
        label={t('transport.plate')}
        leftToRight
        autoCapitalize="characters"
        {...form.field('plate')}
      />
      <TextField
        label={t('transport.seats')}
        inputMode="numeric"
        maxLength={String(MAX_SEATS).length}
        {...form.field('seats')}
      />
      <ChoiceField
        label={t('transport.vehicle')}
        options={VEHICLE_TYPES.map((value) => ({ value, label: t(`transport.vehicles.${value}`) }))}
        {...form.field('vehicleType')}
      />
      {file.value ? (
        <RowCard
          icon={FileText}
          title={t('transport.licence')}
          meta={isolateLtr(file.value.name)}
          trailing={
            <IconButton
              bare
              glyph={Trash}
              ink="red"
              label={t('transport.removeFile', { name: file.value.name })}
              onPress={() => file.onChange(undefined)}
            />
          }
        />
      ) : (
        <>
          <PhotoField
            label={t('transport.licence')}
            hint={t(driver ? 'transport.licenceKept' : 'transport.licenceHint')}
            {...form.field('licencePhoto')}
          />
          <Button
            kind="secondary"
            icon={FileText}
            label={t('transport.pickFile')}
            onPress={() => pickPdf().then(file.onChange, toastError)}
          />
        </>
      )}
      <SubmitButton form={form} isLong label={t(driver ? 'common.save' : 'transport.register')} />
    </>
  );
}
