import type { AiTool } from '@fineweight/core/ai/aiRequest';
import type { ReactNode } from 'react';
import type { ButtonProps } from '../../ui/Button';

import Trash from 'lucide-react-native/icons/trash';

import { createId } from '@fineweight/core/common/id';
import { Button, IconButton } from '../../ui/Button';
import { useAppNavigation } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { AI_TOOLS } from './aiTools';

const RESTART_LABELS: Record<AiTool, string> = {
  identify: 'Identify another',
  price: 'Price another',
  counterfeit: 'Check another',
};

export interface ResultFrameProps {
  tool: AiTool;
  primaryAction: Pick<ButtonProps, 'label' | 'onPress'>;
  /** Absent for a result that is not stored. */
  onDelete?: () => Promise<void>;
  children: ReactNode;
}

/** The screen around every result. It always ends with the guidance disclaimer. */
export function ResultFrame({ tool, primaryAction, onDelete, children }: ResultFrameProps): ReactNode {
  const navigation = useAppNavigation();
  const { title, route } = AI_TOOLS[tool];
  const footer = (
    <>
      <Button
        fill
        variant="secondary"
        label={RESTART_LABELS[tool]}
        onPress={() => navigation.popTo(route, { formKey: createId() })}
      />
      <Button fill {...primaryAction} />
    </>
  );
  return (
    <Screen
      title={title}
      actions={onDelete && <IconButton label="Delete result" icon={Trash} onPress={onDelete} />}
      footer={footer}
    >
      {children}
      <Notice message="This is guidance only. Have it verified independently before an important transaction." />
    </Screen>
  );
}
