import type { Specialty } from '@fineweight/core/dealers/dealer';
import type { ReactNode } from 'react';

import { SPECIALTY_LABELS } from '@fineweight/core/dealers/dealer';
import { Row } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';

export interface SpecialtyTagsProps {
  specialties: Specialty[];
}

export function SpecialtyTags({ specialties }: SpecialtyTagsProps): ReactNode {
  return (
    <Row wrap gap="xs">
      {specialties.map((specialty) => (
        <Tag key={specialty} label={SPECIALTY_LABELS[specialty]} />
      ))}
    </Row>
  );
}
