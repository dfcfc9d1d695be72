export { deleteComment, saveComment } from './comments';
export { setLike } from './likes';
export { deletePost, savePost } from './posts';
