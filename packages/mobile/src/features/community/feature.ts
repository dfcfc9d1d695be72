import type { PostCategory } from '@fineweight/core/community/post';
import type { Feature } from '../../ui/navigation';

import { MODAL_OPTIONS } from '../../ui/navigation';
import { PostDetailScreen } from './detail/PostDetailScreen';
import { CommunityScreen } from './feed/CommunityScreen';
import { CommentFormScreen } from './form/CommentFormScreen';
import { PostFormScreen } from './form/PostFormScreen';

declare global {
  interface AppRoutes {
    Community: undefined;
    PostDetail: { postId: string };
    /** `postId` edits that post. Without it the form adds one, as a pickup of `holdingId` or in `category`. */
    PostForm: { postId?: string; holdingId?: string; category?: PostCategory };
    CommentForm: { postId: string; commentId: string; initialBody: string };
  }
}

export const communityFeature: Feature = {
  screens: {
    Community: { component: CommunityScreen },
    PostDetail: { component: PostDetailScreen },
    PostForm: { component: PostFormScreen, options: MODAL_OPTIONS },
    CommentForm: { component: CommentFormScreen, options: MODAL_OPTIONS },
  },
};
