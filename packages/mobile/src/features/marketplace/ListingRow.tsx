import type { ListingSummary } from '@fineweight/core/marketplace/listing';
import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../ui/navigation';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { ItemThumbnail } from '../photos/ItemThumbnail';

export interface ListingRowProps extends Pick<ListingSummary, 'id' | 'title' | 'metal' | 'form' | 'photoUrl'> {
  /** A control beside the pressable area. */
  trailing?: ReactNode;
  /** The lines under the title. */
  children: ReactNode;
}

/** A full-width row that opens the listing. */
export function ListingRow({ id, title, metal, form, photoUrl, trailing, children }: ListingRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  return (
    <Row style={[styles.row, { borderColor: colors.border }]}>
      <Touchable onPress={() => navigation.navigate('ListingDetail', { listingId: id })} style={styles.touchArea}>
        <ItemThumbnail url={photoUrl} metal={metal} form={form} size={60} />
        <Column fill style={styles.details}>
          <Text variant="bodyMedium" numberOfLines={2}>
            {title}
          </Text>
          {children}
        </Column>
      </Touchable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { gap: 2 },
  row: { borderBottomWidth: 1, paddingRight: SPACING.xs },
  touchArea: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
  },
});
