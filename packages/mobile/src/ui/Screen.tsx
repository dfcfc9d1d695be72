import type { ReactNode } from 'react';
import type { ScreenHeaderProps } from './ScreenHeader';

import { useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from './ScreenHeader';
import { Row } from './Stack';
import { SPACING, useTheme } from './theme';
import { usePendingAction } from './usePendingAction';

export interface ScreenProps extends ScreenHeaderProps {
  /**
   * `padded` scrolls, with edge padding and gaps between its children. `flush` scrolls without them, for
   * full-width rows. `fixed` does not scroll, for a screen that holds its own list.
   */
  layout?: 'padded' | 'flush' | 'fixed';
  /** Stays under the header while the content scrolls. */
  banner?: ReactNode;
  /** A row that holds the primary action and follows the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, keyboard-aware content and footer. */
export function Screen({
  layout = 'padded',
  banner,
  footer,
  onRefresh,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const refresh = usePendingAction(onRefresh);
  // The tab bar covers the bottom inset on a tab screen.
  const bottomInset = headerProps.kind === 'tab' ? 0 : insets.bottom;

  return (
    <View
      style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top, paddingBottom: bottomInset }]}
    >
      <ScreenHeader {...headerProps} />
      {banner}
      {layout === 'fixed' ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + SPACING.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, layout === 'padded' && styles.padded]}
          refreshControl={
            onRefresh && (
              <RefreshControl refreshing={refresh.isPending} onRefresh={refresh.run} tintColor={colors.textMuted} />
            )
          }
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <Row
            inset
            gap="sm"
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { backgroundColor: colors.background, borderColor: colors.border }]}
          >
            {footer}
          </Row>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACING.xl },
  fill: { flex: 1 },
  footer: { borderTopWidth: 1, paddingVertical: SPACING.md },
  padded: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
