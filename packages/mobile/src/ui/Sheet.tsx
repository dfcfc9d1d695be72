import type { ReactNode } from 'react';

import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';
import { SPACING, useTheme } from './theme';
import { ToastHost } from './toast';

export interface SheetProps {
  isOpen: boolean;
  title: string;
  /** The user asked to close it, with the backdrop or Android's back button. */
  onClose: () => void;
  /** iOS only: the sheet has gone, and another modal can be presented. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** A bottom sheet with edge padding and gaps between its children. */
export function Sheet({ isOpen, title, onClose, onDismiss, children }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isOpen}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: insets.top + SPACING.xl }]}
        />
        <View style={[styles.sheet, { backgroundColor: colors.background, borderColor: colors.border }]}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            <Text role="heading" variant="header">
              {title}
            </Text>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      {/* A closing sheet leaves new toasts to the root's host, which outlasts it. */}
      {isOpen && <ToastHost />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: 20 },
  dismissArea: { flexGrow: 1 },
  sheet: { borderTopLeftRadius: 16, borderTopRightRadius: 16, borderTopWidth: 1, flexShrink: 1 },
});
