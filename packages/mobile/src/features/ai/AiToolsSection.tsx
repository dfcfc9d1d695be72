import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { useAppNavigation } from '../../ui/navigation';
import { SectionHeader } from '../../ui/SectionHeader';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { AI_TOOLS } from './aiTools';
import { useAiQuota } from './useAiQuota';

/** The three tools and the remaining requests. It spans the screen and adds its own edge padding. */
export function AiToolsSection(): ReactNode {
  const navigation = useAppNavigation();
  const { remainingCount, limit } = useAiQuota();
  return (
    <Column>
      <SectionHeader
        title="AI tools"
        action={{ label: `${remainingCount} of ${limit} left`, onPress: () => navigation.navigate('AiHistory') }}
      />
      <Row inset gap="sm" align="stretch">
        {Object.values(AI_TOOLS).map(({ shortTitle, icon, route }) => (
          <Touchable key={route} onPress={() => navigation.navigate(route)} style={styles.tile}>
            <Card gap="md" style={styles.card}>
              <Icon icon={icon} color="accentText" />
              <Text variant="secondaryMedium" maxFontSizeMultiplier={1.4}>
                {shortTitle}
              </Text>
            </Card>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, paddingRight: 0 }, tile: { flex: 1 } });
