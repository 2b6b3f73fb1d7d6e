import { screen } from '@testing-library/react-native';

import { createAccount } from '../../../dev/fixtures/account';
import { createAlbum } from '../../../dev/fixtures/album';
import { createNote, createNoteValue } from '../../../dev/fixtures/notes';
import { createAccountServices } from '../../../jest/accountServices';
import { pressButton, renderScreen } from '../../../jest/render';
import { AlbumScreen } from './AlbumScreen';

const THREE_NOTES = ['a', 'b', 'c'].map(id =>
  createNote({ id, value: createNoteValue(100, 200) }),
);

function renderAlbum(options: Parameters<typeof createAccountServices>[0]) {
  return renderScreen(AlbumScreen, {
    services: createAccountServices(options),
  });
}

test('shows the totals', async () => {
  renderAlbum({ notes: THREE_NOTES });

  expect(
    await screen.findByLabelText('Estimated value: $450'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Country: 1')).toBeOnTheScreen();
});

test('a category tile opens its list', async () => {
  const { onNavigate } = renderAlbum({ notes: THREE_NOTES });

  await pressButton('US Currency, 3 notes');

  expect(onNavigate).toHaveBeenCalledWith('NoteList', { category: 'us' });
});

test('a recent note opens its Report', async () => {
  const { onNavigate } = renderAlbum({ notes: [createNote()] });

  await pressButton(/20 Dollars/);

  expect(onNavigate).toHaveBeenCalledWith('Report', { noteId: 'note-1' });
});

test('a note without a value says so', async () => {
  renderAlbum({ notes: [createNote({ value: null })] });

  expect(await screen.findByText('No estimate')).toBeOnTheScreen();
});

test('Retry loads the album after an error', async () => {
  const services = createAccountServices();
  services.server.onGet('/album').reply(500);
  renderScreen(AlbumScreen, { services });
  await screen.findByText('That didn’t load');
  services.server.onGet('/album').reply(200, createAlbum([]));

  await pressButton('Retry');

  expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
});

describe('the recovery prompt', () => {
  test('appears with the third note', async () => {
    renderAlbum({ notes: THREE_NOTES });

    expect(await screen.findByText('Don’t lose your album')).toBeOnTheScreen();
  });

  test.each([
    ['with two notes', { notes: THREE_NOTES.slice(1) }],
    [
      'once an email is linked',
      {
        notes: THREE_NOTES,
        account: createAccount({ recoveryEmail: 'a@example.com' }),
      },
    ],
  ])('is absent %s', async (_, options) => {
    renderAlbum(options);

    await screen.findByLabelText('Scans left: 3 of 3');

    expect(screen.queryByText('Don’t lose your album')).toBeNull();
  });

  test('can be dismissed', async () => {
    renderAlbum({ notes: THREE_NOTES });

    await pressButton('Not now');

    expect(screen.queryByText('Don’t lose your album')).toBeNull();
  });
});
