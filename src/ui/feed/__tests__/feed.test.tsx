import { fireEvent, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

import { toLocalDate } from '@/core/localDate';
import type { Schemas } from '@/core/types';
import { pressButton } from '@/testing/pressButton';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { FakeApi, type FakeApiData } from '@dev/api/FakeApi';
import { createErrorResponse } from '@dev/api/FakeRouter';
import { buildComment, buildPost } from '@dev/api/feedRows';
import { buildAccount, buildRecord, buildSpin } from '@dev/api/rows';

const RECORD = buildRecord();
const NOW_PLAYING_PATH = `/compose?nowPlayingRecordId=${RECORD.id}`;

function createApi(post: Schemas['Post'] = buildPost(), data: FakeApiData = {}): FakeApi {
  const api = new FakeApi({ records: [RECORD], ...data });
  api.on('get', '/posts', () => ({ results: [post], next_cursor: null }));
  api.on('get', '/posts/{post_id}', () => post);
  api.on('get', '/posts/{post_id}/comments', () => ({ results: [], next_cursor: null }));
  api.on('post', '/posts', ({ body }) => buildPost({ is_now_playing: body.is_now_playing }));
  return api;
}

function listWrites(api: FakeApi, path: string) {
  return api.requests.filter((request) => request.method !== 'get' && request.path === path);
}

test('a feed that fails along with its prompt shows one error', async () => {
  const api = createApi();
  api.on('get', '/posts', () => createErrorResponse(500, 'server_error'));
  api.on('get', '/prompts/daily', () => createErrorResponse(500, 'server_error'));

  await renderApp('/feed', api);

  expect(screen.getAllByRole('button', { name: 'Try again' })).toHaveLength(1);
});

test('a post’s menu blocks its author', async () => {
  const { api } = await renderApp('/feed', createApi());
  api.on('put', '/users/{handle}/block', () => undefined);

  await pressButton('Options for the post by theo_digs');
  await pressButton('Block theo_digs');

  expect(listWrites(api, '/users/theo_digs/block')).toMatchObject([{ method: 'put' }]);
});

test('a listed post that has become unavailable still offers to report its author', async () => {
  const { api } = await renderApp('/feed', createApi());
  api.on('get', '/posts/{post_id}', () => createErrorResponse(404, 'not_found'));

  await pressButton('0 comments');

  expect(screen.getByRole('button', { name: 'Report collector' })).toBeOnTheScreen();
});

describe('likes', () => {
  test('fast taps show at once and reach the server one at a time, in order', async () => {
    const { api } = await renderApp('/feed', createApi());
    const likeState = { is_liked: true, like_count: 1 };
    api.on(
      'put',
      '/posts/{post_id}/like',
      () => new Promise((resolve) => setTimeout(resolve, 1000, likeState)),
    );
    api.on('delete', '/posts/{post_id}/like', () => ({ is_liked: false, like_count: 0 }));
    const listMethods = () => listWrites(api, '/posts/post-1/like').map(({ method }) => method);

    await pressButton('Like, 0 likes');
    await pressButton('Unlike, 1 like');
    await pressButton('Like, 0 likes');
    expect(listMethods()).toEqual(['put']);
    await advanceTime(3000);

    expect(listMethods()).toEqual(['put', 'delete', 'put']);
    expect(screen.getByRole('button', { name: 'Unlike, 1 like' })).toBeOnTheScreen();
  });

  test('a refused like is reverted', async () => {
    const { api } = await renderApp('/feed', createApi());
    api.on('put', '/posts/{post_id}/like', () => createErrorResponse(429, 'throttled'));

    await pressButton('Like, 0 likes');

    expect(screen.getByRole('button', { name: 'Like, 0 likes' })).toBeOnTheScreen();
  });
});

describe('own post', () => {
  const { id } = buildAccount();
  const author = { id, handle: 'mara_spins', avatar_url: null };

  test('is marked while it is hidden', async () => {
    await renderApp('/feed', createApi(buildPost({ author, hidden: true })));

    expect(screen.getByText(/Only you can see this post/)).toBeOnTheScreen();
  });

  test('leaves the feed when it is deleted', async () => {
    const { api } = await renderApp('/feed', createApi(buildPost({ author })));
    api.on('delete', '/posts/{post_id}', () => undefined);

    await pressButton('Options for the post by mara_spins');
    await pressButton('Delete post');

    expect(screen.getByRole('button', { name: 'Find collectors' })).toBeOnTheScreen();
  });

  test('does not remove the post that reuses its card during the deletion', async () => {
    const { api } = await renderApp('/feed', createApi(buildPost({ author })));
    api.on('delete', '/posts/{post_id}', () => new Promise((resolve) => setTimeout(resolve, 1000)));
    await pressButton('Options for the post by mara_spins');
    await pressButton('Delete post');
    const otherPost = buildPost({ id: 'post-2', text: 'Another post.' });
    api.on('get', '/posts', () => ({ results: [otherPost], next_cursor: null }));

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime();
    await advanceTime(2000);

    expect(screen.getByText('Another post.')).toBeOnTheScreen();
  });
});

describe('composer', () => {
  test('resends a failed draft under the same id after a restart', async () => {
    const { api, services } = await renderApp('/compose', createApi());
    api.on('post', '/posts', () => createErrorResponse(500, 'server_error'));
    fireEvent.changeText(screen.getByLabelText('Your post'), 'Found it at last.');
    await pressButton('Post');
    screen.unmount();

    await renderApp('/compose', api, services);
    await pressButton('Post');

    const [firstRequest, secondRequest] = listWrites(api, '/posts');
    expect(secondRequest?.body).toMatchObject({ text: 'Found it at last.' });
    expect(secondRequest?.body).toEqual(firstRequest?.body);
  });

  test('logs one spin for a "now playing" post, even on a double tap', async () => {
    const { api } = await renderApp(NOW_PLAYING_PATH, createApi());

    fireEvent.press(screen.getByRole('button', { name: 'Post' }));
    await pressButton('Post');
    await advanceTime(2000);

    expect(listWrites(api, '/spins')).toHaveLength(1);
  });

  test('logs no spin when the record was just logged', async () => {
    const now = new Date();
    const spin = buildSpin({
      record_id: RECORD.id,
      local_date: toLocalDate(now),
      played_at: now.toISOString(),
    });
    const { api } = await renderApp(NOW_PLAYING_PATH, createApi(buildPost(), { spins: [spin] }));

    await pressButton('Post');
    await advanceTime(2000);

    expect(listWrites(api, '/posts')).toHaveLength(1);
    expect(listWrites(api, '/spins')).toHaveLength(0);
  });

  test('logs no spin when the post fails', async () => {
    const { api } = await renderApp(NOW_PLAYING_PATH, createApi());
    api.on('post', '/posts', () => createErrorResponse(500, 'server_error'));

    await pressButton('Post');
    await advanceTime(2000);

    expect(listWrites(api, '/spins')).toHaveLength(0);
  });
});

describe('comments', () => {
  test('a sent comment appears and is counted', async () => {
    const { api } = await renderApp('/post/post-1', createApi());
    api.on('post', '/posts/{post_id}/comments', ({ body }) => buildComment(body));

    fireEvent.changeText(screen.getByLabelText('Add a comment'), 'Which pressing?');
    await pressButton('Send comment');

    expect(screen.getByText('Which pressing?')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '1 comment' })).toBeOnTheScreen();
  });

  test('a failed comment stays in its field', async () => {
    const { api } = await renderApp('/post/post-1', createApi());
    api.on('post', '/posts/{post_id}/comments', () => createErrorResponse(500, 'server_error'));

    fireEvent.changeText(screen.getByLabelText('Add a comment'), 'Which pressing?');
    await pressButton('Send comment');

    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Which pressing?');
  });
});
