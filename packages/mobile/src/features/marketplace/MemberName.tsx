import type { ListingSeller } from '@fineweight/core/marketplace/listing';
import type { ReactNode } from 'react';
import type { TextProps } from '../../ui/Text';

import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export interface MemberNameProps extends TextProps {
  member: ListingSeller;
}

/** A display name, with the badge of a verified dealer. */
export function MemberName({ member, ...textProps }: MemberNameProps): ReactNode {
  return (
    <Row gap="xs">
      <Text numberOfLines={1} style={styles.name} {...textProps}>
        {member.displayName}
      </Text>
      {member.isVerifiedDealer && (
        <View role="img" aria-label="Verified dealer">
          <Icon icon={BadgeCheck} size={15} color="accentText" />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
