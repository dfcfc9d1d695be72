import type { Resolution } from '@fineweight/core/admin/moderation';
import type { ReportCase } from '@fineweight/core/admin/report';
import type { Confirmation } from '../../../ui/prompts';

import { REPORT_TARGET_NOUNS } from '@fineweight/core/admin/report';

export interface ResolutionText {
  confirmation: Confirmation;
  successMessage: string;
}

export function describeResolution({ target, content, isHidden }: ReportCase, resolution: Resolution): ResolutionText {
  const noun = REPORT_TARGET_NOUNS[target.targetType];
  switch (resolution) {
    case 'dismiss':
      return {
        confirmation: {
          title: 'Dismiss these reports?',
          message: isHidden
            ? `The ${noun} becomes visible again, and the same members can't hide it a second time.`
            : `Nothing changes for the ${noun}.`,
          confirmLabel: 'Dismiss reports',
        },
        successMessage: 'Reports dismissed',
      };
    case 'remove':
      return {
        confirmation: {
          title: `Remove this ${noun}?`,
          message: "The member is told why. This can't be undone.",
          confirmLabel: `Remove ${noun}`,
          isDestructive: true,
        },
        successMessage: `The ${noun} was removed`,
      };
    case 'suspend':
      return {
        confirmation: {
          title: 'Suspend this member?',
          message: `${content ? `This ${noun} is removed too. ` : ''}Their listings are hidden and they can't post, trade or message until an admin lifts it.`,
          confirmLabel: 'Suspend member',
          isDestructive: true,
        },
        successMessage: 'Member suspended',
      };
  }
}
