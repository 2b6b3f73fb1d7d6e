import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { createNotePage } from '../../../dev/fixtures/album';
import { createNote } from '../../../dev/fixtures/notes';
import { createAccountServices } from '../../../jest/accountServices';
import { pressButton, renderScreen } from '../../../jest/render';
import type { RootRoutes } from '../../navigation/types';
import { NoteListScreen } from './NoteListScreen';

const THUMBNAIL_PATH = 'cache/user/images/front-of-note-1.jpg';

function renderList(
  params: RootRoutes['NoteList'] = {},
  services = createAccountServices({ notes: [createNote()] }),
) {
  renderScreen<'NoteList'>(NoteListScreen, { params, services });
  function expectLastQuery(expected: object) {
    const getLastQuery = () =>
      services.server.history.get.findLast(({ url }) => url === '/notes')
        ?.params;
    return waitFor(() => expect(getLastQuery()).toMatchObject(expected));
  }
  return { ...services, expectLastQuery };
}

async function requestDeletion() {
  const row = await screen.findByRole('button', { name: /20 Dollars/ });
  fireEvent(row, 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

test('an empty category explains what is filed in it', async () => {
  renderList({ category: 'military' });

  expect(
    await screen.findByText(/emergency issues are filed here/),
  ).toBeOnTheScreen();
});

test('pressing the selected sort reverses it', async () => {
  const { expectLastQuery } = renderList();

  await pressButton('Sort by date, newest first');

  await expectLastQuery({ sort: 'oldest' });
});

test('a decade filter requests its ten years', async () => {
  const { expectLastQuery } = renderList();

  await pressButton('All years');
  await userEvent.press(await screen.findByRole('radio', { name: /2010s/ }));

  await expectLastQuery({ yearFrom: 2010, yearTo: 2019 });
});

test('search text is sent trimmed', async () => {
  const { expectLastQuery } = renderList({ isSearching: true });

  await userEvent.type(screen.getByRole('searchbox'), ' yen ');

  await expectLastQuery({ search: 'yen' });
});

test('the end of the list loads the next page without repeating a note', async () => {
  const services = createAccountServices();
  const secondPage = createNotePage([
    createNote(),
    createNote({ id: 'note-2', denomination: '5 Dollars' }),
  ]);
  services.server
    .onGet('/notes')
    .reply(({ params }) => [
      200,
      params.page === 1
        ? { ...createNotePage([createNote()]), nextPage: 2 }
        : secondPage,
    ]);
  renderList({}, services);
  await screen.findByText('20 Dollars');

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  expect(await screen.findByText('5 Dollars')).toBeOnTheScreen();
  expect(screen.getAllByText('20 Dollars')).toHaveLength(1);
});

describe('deleting a note', () => {
  test('removes it from the list after the confirmation', async () => {
    renderList();

    await requestDeletion();
    await pressButton('Delete note');

    expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
  });

  test('removes its images from the phone', async () => {
    const { files } = renderList();
    await waitFor(async () =>
      expect(await files.exists(THUMBNAIL_PATH)).toBe(true),
    );

    await requestDeletion();
    await pressButton('Delete note');

    await screen.findByText('Note deleted');
    expect(await files.exists(THUMBNAIL_PATH)).toBe(false);
  });

  test('sends nothing when canceled', async () => {
    const { server } = renderList();

    await requestDeletion();
    await pressButton('Cancel');

    expect(server.history.delete).toEqual([]);
  });

  test('keeps the note and reports a failure', async () => {
    const { server } = renderList();
    await requestDeletion();
    server.reset();
    server.onAny().networkError();

    await pressButton('Delete note');

    expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
    expect(screen.getByText('20 Dollars')).toBeOnTheScreen();
  });
});
