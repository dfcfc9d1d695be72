import type { ReactNode } from 'react';
import type { MetalArtProps } from '../../ui/MetalArt';

import { MetalArt } from '../../ui/MetalArt';
import { RADIUS } from '../../ui/theme';
import { Photo } from './Photo';

export interface ItemThumbnailProps extends MetalArtProps {
  url: string | null | undefined;
}

/** An item's photo in a list row, or its drawn coin, round or bar when it has none. */
export function ItemThumbnail({ url, metal, form, size = 40 }: ItemThumbnailProps): ReactNode {
  const art = <MetalArt metal={metal} form={form} size={size} />;
  if (!url) return art;
  return (
    <Photo
      url={url}
      rendition="thumbnail"
      fallback={art}
      style={{ width: size, height: size, borderRadius: RADIUS.input }}
    />
  );
}
