import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from './Button';
import { Row } from './Stack';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, SPACING } from './theme';

export interface ScreenHeaderProps {
  title?: string;
  /** `tab` has a large title. `root` is the first screen of a stack. Neither has a back button. */
  kind?: 'pushed' | 'modal' | 'tab' | 'root';
  /** Icon buttons at the right. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, kind = 'pushed', actions }: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  const [actionsWidth, setActionsWidth] = useState(0);
  // Equal sides center the title. The left side gives way before the title is cut short.
  const sideStyle = { flexBasis: Math.max(actionsWidth, MIN_TOUCH_SIZE), flexGrow: 1 };
  if (kind === 'tab') {
    return (
      <Row style={[styles.header, styles.tabHeader]}>
        <Text role="heading" variant="title" numberOfLines={1} style={styles.tabTitle}>
          {title}
        </Text>
        {actions}
      </Row>
    );
  }
  return (
    <Row style={styles.header}>
      <Row style={[sideStyle, styles.leftSide]}>
        {kind === 'pushed' && <IconButton label="Back" icon={ChevronLeft} onPress={() => navigation.goBack()} />}
        {kind === 'modal' && <IconButton label="Close" icon={X} onPress={() => navigation.goBack()} />}
      </Row>
      {title ? (
        <Text
          role="heading"
          variant="header"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.8}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <Row justify="flex-end" style={sideStyle}>
        <Row onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}>{actions}</Row>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingHorizontal: SPACING.xs },
  leftSide: { flexShrink: 1000, minWidth: MIN_TOUCH_SIZE },
  tabHeader: { paddingLeft: SPACING.lg },
  tabTitle: { flex: 1 },
  title: { flexShrink: 1 },
});
