import type { AiTool } from '@fineweight/core/ai/aiRequest';
import type { ReactNode } from 'react';
import type { AiBlocker } from './useAiTool';

import History from 'lucide-react-native/icons/history';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useFormState } from 'react-hook-form';

import { IconButton } from '../../ui/Button';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { formatDate } from '../../ui/formatDate';
import { useAppNavigation } from '../../ui/navigation';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { AI_TOOLS } from './aiTools';
import { QuotaCard } from './QuotaCard';
import { useAiQuota } from './useAiQuota';

export interface AiToolFrameProps {
  tool: AiTool;
  blocker: AiBlocker | null;
  submitError: unknown;
  footer: ReactNode;
  children: ReactNode;
}

function BlockerBanner({ tool, blocker }: { tool: AiTool; blocker: AiBlocker }): ReactNode {
  const { limit, resetsAt } = useAiQuota();
  const messages: Record<AiBlocker, string> = {
    offline: "You're offline",
    unavailable: 'AI tools are unavailable right now',
    limitReached: `You've used all ${limit} requests. They reset on ${formatDate(resetsAt)}`,
  };
  const message =
    tool === 'counterfeit' ? `${messages[blocker]}. You can still check measurements.` : messages[blocker];
  return <Notice isBanner tone="warning" icon={blocker === 'offline' ? WifiOff : TriangleAlert} message={message} />;
}

/** The screen around a tool's form, inside its `FormProvider`: quota, progress, errors and the history button. */
export function AiToolFrame({ tool, blocker, submitError, footer, children }: AiToolFrameProps): ReactNode {
  const navigation = useAppNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState();
  useDiscardGuard({ isDirty: isDirty && !isSubmitSuccessful, isSubmitting });

  function renderBanner(): ReactNode {
    if (blocker) return <BlockerBanner tool={tool} blocker={blocker} />;
    if (!isSubmitting) return <ErrorNotice isBanner error={submitError} />;
    return <Notice isBanner tone="accent" icon={Hourglass} message="Working on it. This can take up to a minute." />;
  }

  return (
    <Screen
      title={AI_TOOLS[tool].title}
      actions={<IconButton label="Past results" icon={History} onPress={() => navigation.navigate('AiHistory')} />}
      banner={renderBanner()}
      footer={footer}
    >
      {children}
      <QuotaCard />
    </Screen>
  );
}
