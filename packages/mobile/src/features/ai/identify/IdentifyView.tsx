import type { ReactNode } from 'react';
import type { AiBlocker } from '../useAiTool';

import Focus from 'lucide-react-native/icons/focus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scan from 'lucide-react-native/icons/scan';
import Sun from 'lucide-react-native/icons/sun';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { MAX_IDENTIFY_PHOTOS } from '@fineweight/core/ai/contracts';
import { Button } from '../../../ui/Button';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { MetalArt } from '../../../ui/MetalArt';
import { Column } from '../../../ui/Stack';
import { useTheme } from '../../../ui/theme';
import { FormPhotoField } from '../../photos/FormPhotoField';
import { AiToolFrame } from '../AiToolFrame';
import { ToolIntro } from '../ToolIntro';

const TIPS = [
  { icon: Focus, text: 'Fill the frame with one piece.' },
  { icon: Sun, text: 'Use soft light, so the lettering is readable.' },
  { icon: RefreshCw, text: 'Add the other side for a better match.' },
];

const identifyFormSchema = z.object({ photoUris: z.array(z.string()).min(1, 'Add a photo of the piece.') });

function FramedCoin(): ReactNode {
  const { colors } = useTheme();
  return (
    <Column aria-hidden align="center" justify="center">
      <Scan size={140} color={colors.textMuted} strokeWidth={0.35} />
      <View style={styles.coin}>
        <MetalArt metal="gold" form="coin" size={88} />
      </View>
    </Column>
  );
}

export interface IdentifyViewProps {
  blocker: AiBlocker | null;
  onSubmit: (photoUris: string[]) => Promise<void>;
}

export function IdentifyView({ blocker, onSubmit }: IdentifyViewProps): ReactNode {
  const { form, submit, submitError } = useSchemaForm({
    schema: identifyFormSchema,
    defaultValues: { photoUris: [] },
    onSubmit: ({ photoUris }) => onSubmit(photoUris),
  });
  const footer = (
    <Button fill label={submitError ? 'Retry' : 'Identify'} isDisabled={blocker !== null} onPress={submit} />
  );
  return (
    <FormProvider {...form}>
      <AiToolFrame tool="identify" blocker={blocker} submitError={submitError} footer={footer}>
        <ToolIntro art={<FramedCoin />} title="What is this piece?" tips={TIPS} />
        <FormPhotoField name="photoUris" label="Photos" maxCount={MAX_IDENTIFY_PHOTOS} />
      </AiToolFrame>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ coin: { position: 'absolute' } });
