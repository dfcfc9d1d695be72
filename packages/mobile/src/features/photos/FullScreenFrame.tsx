import type { ReactNode } from 'react';

import X from 'lucide-react-native/icons/x';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { DARK_THEME, MIN_TOUCH_SIZE, SPACING, ThemeContext } from '../../ui/theme';

export interface FullScreenFrameProps {
  title: string;
  /** One icon button at the right. */
  action?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of the camera and the photo viewer. It is black in both themes. */
export function FullScreenFrame({ title, action, onClose, children }: FullScreenFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ThemeContext value={DARK_THEME}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.frame, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row justify="space-between" style={styles.header}>
          <IconButton label="Close" icon={X} onPress={onClose} />
          <Text role="heading" variant="header" isTabular maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <View style={styles.action}>{action}</View>
        </Row>
        {children}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  action: { width: MIN_TOUCH_SIZE },
  frame: { backgroundColor: '#000000', flex: 1 },
  header: { padding: SPACING.xs },
});
