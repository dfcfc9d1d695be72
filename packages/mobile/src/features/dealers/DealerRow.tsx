import type { Dealer } from '@fineweight/core/dealers/dealer';
import type { ReactNode } from 'react';

import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet } from 'react-native';

import { formatSpecialties } from '@fineweight/core/dealers/dealer';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MemberName } from '../marketplace/MemberName';
import { AvatarRow } from '../messages/AvatarRow';

export interface DealerRowProps {
  dealer: Dealer;
  onPress: () => void;
}

export function DealerRow({ dealer: { businessName, city, specialties }, onPress }: DealerRowProps): ReactNode {
  return (
    <AvatarRow name={businessName} avatarUrl={null} onPress={onPress}>
      <MemberName variant="bodyMedium" member={{ displayName: businessName, isVerifiedDealer: true }} />
      <Row gap="xs">
        <Icon icon={MapPin} size={13} color="textMuted" />
        <Text variant="secondary" color="textMuted" numberOfLines={1} style={styles.city}>
          {city}
        </Text>
      </Row>
      <Text variant="secondary" numberOfLines={1}>
        {formatSpecialties(specialties)}
      </Text>
    </AvatarRow>
  );
}

const styles = StyleSheet.create({ city: { flexShrink: 1 } });
