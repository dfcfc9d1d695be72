import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../../ui/Button';
import { useAppNavigation } from '../../../ui/navigation';
import { SPACING } from '../../../ui/theme';

/** A header action. It is a word, because no icon is commonly read as "quotes". */
export function QuotesButton(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <View style={styles.button}>
      <TextButton label="Quotes" onPress={() => navigation.navigate('Quotes')} />
    </View>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACING.md } });
