import type { ReportCase } from '@fineweight/core/admin/report';
import type { ReactNode } from 'react';

import { getRankedReasons, REPORT_REASON_LABELS } from '@fineweight/core/admin/report';
import { Row } from '../../../ui/Stack';
import { Tag } from '../../../ui/Tag';

export interface CaseTagsProps {
  reportCase: ReportCase;
}

export function CaseTags({ reportCase }: CaseTagsProps): ReactNode {
  return (
    <Row wrap gap="xs">
      {reportCase.isHidden && <Tag label="Hidden" tone="warning" />}
      {getRankedReasons(reportCase).map(({ reason, count }) => (
        <Tag key={reason} label={`${REPORT_REASON_LABELS[reason]}${count > 1 ? ` (${count})` : ''}`} />
      ))}
    </Row>
  );
}
