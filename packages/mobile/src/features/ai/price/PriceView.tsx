import type { ReactNode } from 'react';
import type { AiBlocker } from '../useAiTool';

import Coins from 'lucide-react-native/icons/coins';
import Package from 'lucide-react-native/icons/package';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';

import { itemDescriptionSchema } from '@fineweight/core/ai/contracts';
import { Button } from '../../../ui/Button';
import { FormTextField } from '../../../ui/form/FormFields';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { MetalCluster } from '../../../ui/MetalCluster';
import { AiToolFrame } from '../AiToolFrame';
import { ToolIntro } from '../ToolIntro';

const TIPS = [
  { icon: Coins, text: 'Name the piece, its size and how many.' },
  { icon: Package, text: 'Mention the year, condition and packaging.' },
];

const priceFormSchema = z.object({ description: itemDescriptionSchema });

export interface PriceViewProps {
  blocker: AiBlocker | null;
  onSubmit: (description: string) => Promise<void>;
}

export function PriceView({ blocker, onSubmit }: PriceViewProps): ReactNode {
  const { form, submit, submitError } = useSchemaForm({
    schema: priceFormSchema,
    defaultValues: { description: '' },
    onSubmit: ({ description }) => onSubmit(description),
  });
  const label = submitError ? 'Retry' : 'Get a price range';
  const footer = <Button fill label={label} isDisabled={blocker !== null} onPress={submit} />;
  return (
    <FormProvider {...form}>
      <AiToolFrame tool="price" blocker={blocker} submitError={submitError} footer={footer}>
        <ToolIntro art={<MetalCluster />} title="What's a fair price?" tips={TIPS} />
        <FormTextField
          multiline
          name="description"
          label="Description"
          placeholder="e.g. Tube of 20 Silver Eagles, 2021, uncirculated"
        />
      </AiToolFrame>
    </FormProvider>
  );
}
