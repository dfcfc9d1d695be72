import type { ReactNode } from 'react';

import LockOpen from 'lucide-react-native/icons/lock-open';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { Button } from '../../../ui/Button';
import { MetalArt } from '../../../ui/MetalArt';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING, useTheme } from '../../../ui/theme';
import { AUTHENTICATION_FAILED_MESSAGE } from './appLock';

/** Draws above open sheets. iOS cannot present a `Modal` while another is open, so it uses a window overlay. */
function TopLayer({ children }: { children: ReactNode }): ReactNode {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={() => BackHandler.exitApp()}>
      {children}
    </Modal>
  );
}

export interface LockViewProps {
  /** When false, the view only hides the app's content from the app switcher. */
  isLocked: boolean;
  hasFailed: boolean;
  onUnlock: () => Promise<void>;
}

export function LockView({ isLocked, hasFailed, onUnlock }: LockViewProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const coverStyle = [StyleSheet.absoluteFill, { backgroundColor: colors.background }];
  return (
    // The outer view covers the frames before the top layer is presented.
    <View style={coverStyle}>
      <TopLayer>
        <Column inset style={[coverStyle, { paddingBottom: insets.bottom + SPACING.xl }]}>
          <Column fill gap="xl" align="center" justify="center">
            <MetalArt metal="gold" form="coin" size={96} />
            {isLocked && (
              <Column gap="sm">
                <Text role="heading" variant="title" align="center">
                  Fineweight is locked
                </Text>
                <Text role={hasFailed ? 'alert' : undefined} color={hasFailed ? 'loss' : 'textMuted'} align="center">
                  {hasFailed ? AUTHENTICATION_FAILED_MESSAGE : 'Use your face, fingerprint or passcode.'}
                </Text>
              </Column>
            )}
          </Column>
          {isLocked && <Button label="Unlock" icon={LockOpen} onPress={onUnlock} />}
        </Column>
      </TopLayer>
    </View>
  );
}
