import type { Measurements, MeasurementsInput } from '@fineweight/core/ai/measurements';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import type { AiBlocker } from '../useAiTool';

import { FormProvider, useWatch } from 'react-hook-form';

import { MAX_COUNTERFEIT_PHOTOS } from '@fineweight/core/ai/contracts';
import { BLANK_MEASUREMENTS_INPUT, createMeasurementsInputSchema } from '@fineweight/core/ai/measurements';
import { Button } from '../../../ui/Button';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { DECIMAL_SEPARATOR } from '../../../ui/formatNumber';
import { FormPhotoField } from '../../photos/FormPhotoField';
import { AiToolFrame } from '../AiToolFrame';
import { MeasurementFields } from './MeasurementFields';

interface CounterfeitFormValues extends MeasurementsInput {
  photoUris: string[];
}

/** The photos are optional and need no validation, so the schema ignores them. */
const counterfeitFormSchema = createMeasurementsInputSchema(DECIMAL_SEPARATOR) as z.ZodType<
  Measurements,
  CounterfeitFormValues
>;

export interface CounterfeitViewProps {
  blocker: AiBlocker | null;
  onCheckMeasurements: (measurements: Measurements) => void;
  onCheckWithPhotos: (measurements: Measurements, photoUris: string[]) => Promise<void>;
}

export function CounterfeitView({ blocker, onCheckMeasurements, onCheckWithPhotos }: CounterfeitViewProps): ReactNode {
  const { form, submit, submitError } = useSchemaForm<CounterfeitFormValues, Measurements>({
    schema: counterfeitFormSchema,
    defaultValues: { ...BLANK_MEASUREMENTS_INPUT, photoUris: [] },
    onSubmit: (measurements): Promise<void> => onCheckWithPhotos(measurements, form.getValues('photoUris')),
  });
  const canCheckPhotos = useWatch({ control: form.control, name: 'photoUris' }).length > 0 && !blocker;

  const footer = (
    <>
      <Button
        fill
        label={canCheckPhotos ? 'Skip photos' : 'Check measurements'}
        variant={canCheckPhotos ? 'secondary' : 'primary'}
        onPress={form.handleSubmit(onCheckMeasurements)}
      />
      {canCheckPhotos && <Button fill label={submitError ? 'Retry' : 'Check with AI'} onPress={submit} />}
    </>
  );
  return (
    <FormProvider {...form}>
      <AiToolFrame tool="counterfeit" blocker={blocker} submitError={submitError} footer={footer}>
        <MeasurementFields />
        <FormPhotoField
          name="photoUris"
          label="Photos"
          maxCount={MAX_COUNTERFEIT_PHOTOS}
          hint="Measurements are checked on your phone, free. Adding photos uses one AI request."
        />
      </AiToolFrame>
    </FormProvider>
  );
}
