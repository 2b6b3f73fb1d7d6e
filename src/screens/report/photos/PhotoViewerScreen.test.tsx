import { screen } from '@testing-library/react-native';

import { mockAlbumRoutes } from '../../../../dev/fixtures/albumRoutes';
import { createNote } from '../../../../dev/fixtures/notes';
import { renderScreen } from '../../../../jest/render';
import { createTestServices } from '../../../../jest/services';
import { PhotoViewerScreen } from './PhotoViewerScreen';

test('decodes the photo at full resolution', async () => {
  const services = createTestServices();
  const note = createNote();
  mockAlbumRoutes(services.server, [note]);

  renderScreen(PhotoViewerScreen, {
    services,
    params: { noteId: note.id, side: 'front' },
  });

  expect(await screen.findByLabelText(/front of/i)).toHaveProp(
    'resizeMethod',
    'none',
  );
});
