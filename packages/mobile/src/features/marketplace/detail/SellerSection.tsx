import type { WishItem } from '@fineweight/core/favorites/wishItem';
import type { ListingSeller } from '@fineweight/core/marketplace/listing';
import type { ReactNode } from 'react';
import type { Member } from '../../auth/useMember';

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { Avatar } from '../../photos/Avatar';
import { describeReputation } from '../describeReputation';
import { MemberName } from '../MemberName';

export interface SellerSectionProps {
  /** The listing's copy of the name, shown until `seller` has loaded. */
  listedSeller: ListingSeller;
  seller: Member | null | undefined;
  wishes: WishItem[];
  onOpenSeller: () => void;
}

export function SellerSection({ listedSeller, seller, wishes, onOpenSeller }: SellerSectionProps): ReactNode {
  const { colors } = useTheme();
  const shownSeller = seller ?? listedSeller;
  return (
    <Column>
      <Touchable onPress={onOpenSeller} style={[styles.sellerRow, { borderColor: colors.border }]}>
        <Avatar name={shownSeller.displayName} url={seller?.avatarUrl} />
        <Column fill>
          <MemberName member={shownSeller} variant="bodyMedium" />
          <Text variant="secondary" color="textMuted">
            {seller ? describeReputation(seller) : 'Seller'}
          </Text>
        </Column>
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Touchable>
      {wishes.length > 0 && (
        <>
          <SectionHeader title="On their wish list" action={{ label: 'See all', onPress: onOpenSeller }} />
          <Row inset wrap gap="sm">
            {wishes.map(({ id, description }) => (
              <View key={id} style={[styles.wish, { borderColor: colors.border }]}>
                <Text variant="secondary" color="textMuted" numberOfLines={1}>
                  {description}
                </Text>
              </View>
            ))}
          </Row>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  sellerRow: {
    alignItems: 'center',
    borderBottomWidth: 1,
    borderTopWidth: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  wish: {
    borderRadius: RADIUS.input,
    borderWidth: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
  },
});
