import { screen } from '@testing-library/react-native';

import { createNote } from '../../../dev/fixtures/notes';
import { createAccountServices } from '../../../jest/accountServices';
import { pressButton, renderScreen } from '../../../jest/render';
import { ExportScreen } from './ExportScreen';

test('shares the archive as a file', async () => {
  const { services } = renderScreen(ExportScreen, {
    services: createAccountServices({ notes: [createNote()] }),
  });

  await pressButton('Export archive');

  expect(services.shareSheet.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({
      path: expect.stringMatching(/rosette-[\d-]+\.zip$/),
      mimeType: 'application/zip',
    }),
  );
});

test('shows a refused download and shares nothing', async () => {
  const { services } = renderScreen(ExportScreen, {
    services: createAccountServices({ notes: [createNote()] }),
  });
  jest.mocked(services.files.download).mockResolvedValue(429);

  await pressButton('Export spreadsheet');

  expect(await screen.findByText(/Wait a little/)).toBeOnTheScreen();
  expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
});

test('an empty album has nothing to export', async () => {
  renderScreen(ExportScreen, { services: createAccountServices() });

  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
});
