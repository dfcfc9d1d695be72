import type { DealerApplication } from '@fineweight/core/dealers/dealerApplication';
import type { ReactNode } from 'react';

import { formatSpecialties } from '@fineweight/core/dealers/dealer';
import { FactTable } from '../../ui/Facts';
import { formatDate } from '../../ui/formatDate';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { WebsiteLink } from './WebsiteLink';

export interface ApplicationDetailsProps {
  application: DealerApplication;
}

/** For the applicant and for admins only, because it shows the registration number. */
export function ApplicationDetails({ application }: ApplicationDetailsProps): ReactNode {
  const { businessName, registrationNo, city, specialties, submittedAt, description, website } = application;
  const facts = [
    { label: 'Business name', value: businessName },
    { label: 'Registration number', value: registrationNo },
    { label: 'City', value: city },
    { label: 'Specialties', value: formatSpecialties(specialties) },
    { label: 'Submitted', value: formatDate(submittedAt) },
  ];
  return (
    <>
      <FactTable facts={facts} />
      <Column>
        <Text>{description}</Text>
        {website && <WebsiteLink url={website} />}
      </Column>
    </>
  );
}
