import type { Dealer } from '@fineweight/core/dealers/dealer';
import type { ReactNode } from 'react';
import type { RemoteData } from '../../../services/backend/remoteData';
import type { Member } from '../../auth/useMember';

import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';

import { getReadyData } from '../../../services/backend/remoteData';
import { Button, IconButton } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { FactStrip } from '../../../ui/Facts';
import { formatDate } from '../../../ui/formatDate';
import { formatNumber } from '../../../ui/formatNumber';
import { Icon } from '../../../ui/Icon';
import { OfflineBanner, RemoteContent } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useSession } from '../../auth/session';
import { FavoriteButton } from '../../favorites/FavoriteButton';
import { Avatar } from '../../photos/Avatar';
import { SpecialtyTags } from '../SpecialtyTags';
import { WebsiteLink } from '../WebsiteLink';

export interface DealerProfileViewProps {
  dealer: RemoteData<Dealer | null>;
  member: Member | null | undefined;
  isBlocked: boolean;
  /** The dealer's active listings. */
  listings: ReactNode;
  onOpenMenu: () => unknown;
  onRequestQuote: (dealer: Dealer) => void;
}

function DealerDetails({ dealer, member }: { dealer: Dealer; member: Member | null | undefined }): ReactNode {
  const { businessName, city, specialties, description, website, verifiedAt } = dealer;
  const facts = [
    { label: 'Completed deals', value: member && formatNumber(member.dealCount) },
    { label: 'Verified since', value: formatDate(verifiedAt) },
  ];
  return (
    <Column inset gap="lg">
      <Row gap="lg">
        <Avatar name={businessName} url={member?.avatarUrl} size={64} />
        <Column fill>
          <Text role="heading" variant="title">
            {businessName}
          </Text>
          <Text color="textMuted">{city}</Text>
          <Row gap="xs">
            <Icon icon={BadgeCheck} size={16} color="accentText" />
            <Text variant="secondaryMedium" color="accentText">
              Verified dealer
            </Text>
          </Row>
        </Column>
      </Row>
      <FactStrip facts={facts} />
      <SpecialtyTags specialties={specialties} />
      <Column>
        <Text>{description}</Text>
        {website && <WebsiteLink url={website} />}
      </Column>
    </Column>
  );
}

export function DealerProfileView(props: DealerProfileViewProps): ReactNode {
  const { dealer: remoteDealer, member, isBlocked, listings, onOpenMenu, onRequestQuote } = props;
  const { uid } = useSession();
  const dealer = getReadyData(remoteDealer);
  const otherDealer = dealer?.id === uid ? null : dealer;
  const actions = otherDealer && (
    <>
      <FavoriteButton targetType="dealer" targetId={otherDealer.id} />
      <IconButton label="More options" icon={Ellipsis} onPress={onOpenMenu} />
    </>
  );
  const footer = otherDealer && (
    <Button
      fill
      label={isBlocked ? 'You blocked this dealer' : 'Request quote'}
      isDisabled={isBlocked}
      onPress={() => onRequestQuote(otherDealer)}
    />
  );

  return (
    <Screen layout="flush" actions={actions} footer={footer} banner={<OfflineBanner remote={remoteDealer} />}>
      <RemoteContent remote={remoteDealer}>
        {(loadedDealer) =>
          loadedDealer ? (
            <Column gap="xs">
              <DealerDetails dealer={loadedDealer} member={member} />
              <SectionHeader title="Active listings" />
              {listings}
            </Column>
          ) : (
            <EmptyState icon={BadgeX} title="No longer listed" message="This dealer isn't in the directory anymore." />
          )
        }
      </RemoteContent>
    </Screen>
  );
}
