import type { ReactNode } from 'react';
import type { RemoteData } from '../../services/backend/remoteData';

import EyeOff from 'lucide-react-native/icons/eye-off';

import { EmptyState } from '../../ui/EmptyState';
import { RemoteContent } from '../../ui/RemoteContent';
import { Screen } from '../../ui/Screen';
import { PostSkeleton } from './PostSkeleton';

export interface UnavailablePostViewProps {
  remotePost: RemoteData<unknown>;
}

/** The screen of a post that is loading, failed to load or cannot be shown. */
export function UnavailablePostView({ remotePost }: UnavailablePostViewProps): ReactNode {
  return (
    <Screen title="Post" layout="flush">
      <RemoteContent remote={remotePost} skeleton={<PostSkeleton postCount={1} />}>
        {() => (
          <EmptyState
            icon={EyeOff}
            title="No longer available"
            message="This post was deleted, is being reviewed, or is by a member you blocked."
          />
        )}
      </RemoteContent>
    </Screen>
  );
}
