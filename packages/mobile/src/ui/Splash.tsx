import type { ReactNode } from 'react';

import { MetalArt } from './MetalArt';
import { Column } from './Stack';

/** Matches the native launch screen. */
export function Splash(): ReactNode {
  return (
    <Column fill accessible role="progressbar" aria-label="Loading" align="center" justify="center">
      <MetalArt metal="gold" form="coin" size={96} />
    </Column>
  );
}
