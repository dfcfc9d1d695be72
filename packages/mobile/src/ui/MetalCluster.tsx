import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { MetalArt } from './MetalArt';

/** The app's welcome illustration: a silver bar, a gold coin and a platinum round. */
export function MetalCluster(): ReactNode {
  return (
    <View style={styles.cluster}>
      <View style={styles.bar}>
        <MetalArt metal="silver" form="bar" size={96} />
      </View>
      <View style={styles.round}>
        <MetalArt metal="platinum" form="round" size={78} />
      </View>
      <MetalArt metal="gold" form="coin" size={122} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { left: -8, position: 'absolute', top: 18, transform: [{ rotate: '-12deg' }] },
  cluster: { alignItems: 'center', alignSelf: 'center', width: 256 },
  round: { position: 'absolute', right: 4, top: 34 },
});
