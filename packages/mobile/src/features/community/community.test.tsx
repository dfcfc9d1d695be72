import { act, screen, userEvent } from '@testing-library/react-native';
import { getDocFromServer, getDocsFromServer } from 'firebase/firestore';

import { AppError } from '@fineweight/core/common/appError';
import { createFakePush } from '../../../dev/standIns/fakePush';
import { answerPrompt } from '../../../test/answerPrompt';
import { renderScreen, TEST_UID } from '../../../test/renderScreen';
import { blockedUidsAtom } from '../messages/blockedMembers';
import { PostDetailScreen } from './detail/PostDetailScreen';
import { CommunityScreen } from './feed/CommunityScreen';
import { CommunityView } from './feed/CommunityView';
import { CommentFormScreen } from './form/CommentFormScreen';
import { PostFormScreen } from './form/PostFormScreen';

const mockCallable = jest.fn();
const mockNavigation = { navigate: jest.fn(), replace: jest.fn(), goBack: jest.fn() };

jest.mock('firebase/firestore', () => ({
  doc: (_firestore, path) => path,
  getDocFromServer: jest.fn(),
  getDocsFromServer: jest.fn(),
}));
jest.mock('../../services/backend/buildQuery', () => ({ buildQuery: (_firestore, { path }) => path }));
jest.mock('../../services/backend/useCallable', () => ({
  useCallable:
    ({ name }) =>
    (request) =>
      mockCallable(name, request),
}));
jest.mock('../../ui/navigation', () => ({ useAppNavigation: () => mockNavigation }));

const PREMIUM = { user: { plan: 'premium' } };
const OFFLINE_ERROR = new AppError('offline', 'No connection.');
const POST = {
  id: 'post',
  authorId: 'author',
  category: 'markets',
  body: 'Ratio under 70',
  photoUrls: [],
  status: 'active',
  likeCount: 4,
  commentCount: 1,
  createdAt: 0,
  editedAt: null,
};
const COMMENT = { id: 'comment', postId: 'post', authorId: TEST_UID, body: 'Agreed', createdAt: 0, editedAt: null };

function serveDocuments({ post = POST, comments = [COMMENT] } = {}) {
  const documents = { 'posts/post': post, 'profiles/author': { displayName: 'bar_hound' }, 'reputations/author': {} };
  const collections = { posts: post ? [post] : [], 'posts/post/comments': comments };
  jest.mocked(getDocFromServer).mockImplementation(async (path) => ({ data: () => documents[path] }));
  jest.mocked(getDocsFromServer).mockImplementation(async (path) => ({
    docs: collections[path].map((document) => ({ data: () => document })),
  }));
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Leaves the next callable pending, and returns the functions that settle it. */
function holdNextCall() {
  const call = {};
  mockCallable.mockImplementationOnce(() => new Promise((resolve, reject) => Object.assign(call, { resolve, reject })));
  return call;
}

beforeEach(() => {
  jest.clearAllMocks();
  mockCallable.mockReset().mockResolvedValue(null);
  serveDocuments();
});

describe('the feed', () => {
  it('shows a skeleton while it loads', async () => {
    await renderScreen(<CommunityView feed={{ status: 'loading' }} filter="all" />);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('says that the user is offline', async () => {
    await renderScreen(<CommunityView feed={{ status: 'loading' }} filter="all" />, { isOnline: false });
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('offers a retry after an error', async () => {
    const retry = jest.fn();
    await renderScreen(<CommunityView feed={{ status: 'error', error: new Error(), retry }} filter="all" />);
    await pressButton('Retry');
    expect(retry).toHaveBeenCalled();
  });

  it('has an empty state', async () => {
    serveDocuments({ post: null });
    await renderScreen(<CommunityScreen />);
    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });

  it("omits a blocked user's posts", async () => {
    const { store } = await renderScreen(<CommunityScreen />);
    await screen.findByText('bar_hound');
    await act(() => store.set(blockedUidsAtom, ['author']));
    expect(screen.queryByText(POST.body)).toBeNull();
  });

  it.each(['New post', 'Like, 4 likes'])('opens the Paywall when a free user presses "%s"', async (name) => {
    await renderScreen(<CommunityScreen />);
    await screen.findByText('bar_hound');
    await pressButton(name);
    expect(mockNavigation.navigate.mock.calls).toEqual([['Paywall', { limit: 'communityPosting' }]]);
  });

  it('tells a suspended user why they cannot post', async () => {
    await renderScreen(<CommunityScreen />, { user: { status: 'suspended' } });
    await screen.findByText('bar_hound');
    await pressButton('New post');
    expect(await screen.findByText('Your account is suspended.')).toBeOnTheScreen();
  });

  it('lets a free user report a post', async () => {
    await renderScreen(<CommunityScreen />);
    await pressButton('Post options');
    await answerPrompt('Report post');
    expect(mockNavigation.navigate).toHaveBeenCalledWith('Report', { targetType: 'post', targetId: 'post' });
  });

  it('lets a free author delete their post', async () => {
    serveDocuments({ post: { ...POST, authorId: TEST_UID } });
    await renderScreen(<CommunityScreen />);
    await pressButton('Post options');
    await answerPrompt('Delete post');
    await answerPrompt('Delete');
    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });
});

describe('a like', () => {
  async function likePost() {
    const call = holdNextCall();
    await renderScreen(<CommunityScreen />, PREMIUM);
    await pressButton('Like, 4 likes');
    await screen.findByRole('button', { name: 'Unlike, 5 likes' });
    return call;
  }

  it("shows before the server answers, and then takes the server's count", async () => {
    const call = await likePost();
    await act(async () => call.resolve({ likeCount: 9 }));
    expect(await screen.findByRole('button', { name: 'Unlike, 9 likes' })).toBeOnTheScreen();
  });

  it('rolls back when the request fails', async () => {
    const call = await likePost();
    await act(async () => call.reject(OFFLINE_ERROR));
    expect(await screen.findByRole('button', { name: 'Like, 4 likes' })).toBeOnTheScreen();
  });

  it('ends in the state of the last tap', async () => {
    const call = await likePost();
    mockCallable.mockResolvedValue({ likeCount: 7 });
    await pressButton('Unlike, 5 likes');
    await act(async () => call.resolve({ likeCount: 5 }));
    expect(await screen.findByRole('button', { name: 'Like, 7 likes' })).toBeOnTheScreen();
  });
});

describe('the post screen', () => {
  const postScreen = <PostDetailScreen route={{ params: { postId: 'post' } }} />;

  it('shows a refused post as no longer available', async () => {
    jest.mocked(getDocFromServer).mockRejectedValue({ code: 'permission-denied' });
    await renderScreen(postScreen);
    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  it.each([
    ['hidden', /^Hidden after reports/],
    ['removed', /^Removed by a moderator/],
  ])('tells the author that the post is %s', async (status, message) => {
    serveDocuments({ post: { ...POST, status }, comments: [] });
    await renderScreen(postScreen);
    await screen.findByText('No comments yet.');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('opens the Paywall when a free user comments', async () => {
    await renderScreen(postScreen);
    await screen.findByText('Agreed');
    await pressButton('Comment with Premium');
    expect(mockNavigation.navigate).toHaveBeenCalledWith('Paywall', { limit: 'communityPosting' });
  });

  it('retries a failed comment with the same id and text', async () => {
    mockCallable.mockRejectedValueOnce(OFFLINE_ERROR);
    await renderScreen(postScreen, PREMIUM);
    await userEvent.paste(await screen.findByLabelText('Add a comment'), 'Nice');
    await pressButton('Send comment');
    await screen.findByText(/You're offline/);
    await pressButton('Send comment');
    const [firstCall] = mockCallable.mock.calls;
    expect(mockCallable.mock.calls).toEqual([firstCall, firstCall]);
  });

  it('sends one comment for a double tap', async () => {
    holdNextCall();
    await renderScreen(postScreen, PREMIUM);
    await userEvent.paste(await screen.findByLabelText('Add a comment'), 'Nice');
    await pressButton('Send comment');
    await pressButton('Send comment');
    expect(mockCallable).toHaveBeenCalledTimes(1);
  });
});

describe('the comment form', () => {
  async function submitEdit() {
    const params = { postId: 'post', commentId: 'comment', initialBody: 'Agreed' };
    await renderScreen(<CommentFormScreen route={{ params }} />, PREMIUM);
    await userEvent.paste(screen.getByLabelText('Your comment'), 'Not sure');
    await pressButton('Save');
  }

  it('confirms an edit as saved', async () => {
    await submitEdit();
    expect(await screen.findByText('Comment saved')).toBeOnTheScreen();
  });

  it('keeps the input after a failed save', async () => {
    mockCallable.mockRejectedValueOnce(OFFLINE_ERROR);
    await submitEdit();
    await screen.findByText(/You're offline/);
    expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('Not sure');
  });

  it('sends one request for a double tap', async () => {
    holdNextCall();
    await submitEdit();
    await pressButton('Save');
    expect(mockCallable).toHaveBeenCalledTimes(1);
  });
});

describe('the post form', () => {
  const formScreen = <PostFormScreen route={{ params: {} }} />;

  it('refuses an empty post', async () => {
    await renderScreen(formScreen, PREMIUM);
    await pressButton('Post');
    expect(await screen.findByText('Write something first.')).toBeOnTheScreen();
  });

  it('asks for notification permission after a post, whose comments notify the author', async () => {
    const push = createFakePush({ isPermitted: false });
    await renderScreen(formScreen, { ...PREMIUM, services: { push } });
    await userEvent.paste(screen.getByLabelText('Your post'), 'First kilo');
    await pressButton('Post');
    expect(push.permissionRequestCount).toBe(1);
  });

  it('retries a failed post with the same id and text', async () => {
    mockCallable.mockRejectedValueOnce(OFFLINE_ERROR);
    await renderScreen(formScreen, PREMIUM);
    await userEvent.paste(screen.getByLabelText('Your post'), 'First kilo');
    await pressButton('Post');
    await screen.findByText(/You're offline/);
    await pressButton('Post');
    const [firstCall] = mockCallable.mock.calls;
    expect(mockCallable.mock.calls).toEqual([firstCall, firstCall]);
  });

  it('sends one request for a double tap', async () => {
    holdNextCall();
    await renderScreen(formScreen, PREMIUM);
    await userEvent.paste(screen.getByLabelText('Your post'), 'First kilo');
    await pressButton('Post');
    await pressButton('Post');
    expect(mockCallable).toHaveBeenCalledTimes(1);
  });
});
