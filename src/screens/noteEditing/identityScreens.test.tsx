import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createNote } from '../../../dev/fixtures/notes';
import { pressButton, renderScreen } from '../../../jest/render';
import { createCatalogType, renderNoteScreen } from '../../../jest/reports';
import { createTestServices } from '../../../jest/services';
import { AlternativesScreen } from './AlternativesScreen';
import { CatalogSearchScreen } from './CatalogSearchScreen';
import { ManualEntryScreen } from './ManualEntryScreen';

const FAILED_SCAN = { scanId: 'scan-9' };

function createCatalogServices(items = [createCatalogType()]) {
  const services = createTestServices();
  services.server
    .onGet('/catalog/types')
    .reply(200, { items, page: 1, nextPage: null, totalCount: items.length });
  services.server
    .onGet('/catalog/countries')
    .reply(200, [{ country: 'Mexico', countryCode: 'MX', currencies: [] }]);
  services.server.onPost('/scans/scan-9/note').reply(201, createNote());
  return services;
}

test('files the note as the chosen alternative', async () => {
  const { notes } = renderNoteScreen(AlternativesScreen, {
    alternatives: [createCatalogType()],
  });
  await pressButton(/20 Pesos/);

  await pressButton('Yes, this is it');

  await screen.findByText('Filed as 20 Pesos');
  expect(notes[0].corrections).toEqual({ catalogTypeId: 'mx-f-20' });
});

test('shows the years, subject and color of a search result', async () => {
  renderScreen(CatalogSearchScreen, {
    services: createCatalogServices(),
    params: FAILED_SCAN,
  });

  await pressButton('20 pesos mexico');

  expect(
    await screen.findByRole('button', { name: /20 Pesos/ }),
  ).toHaveTextContent(/2006–\u20602019.*Benito Juárez · blue/);
});

test('says so when nothing matches', async () => {
  renderScreen(CatalogSearchScreen, {
    services: createCatalogServices([]),
    params: FAILED_SCAN,
  });

  await pressButton('20 pesos mexico');

  expect(await screen.findByText('No note matches')).toBeOnTheScreen();
});

test('files a failed scan as a catalog type and opens its report', async () => {
  const { onNavigate } = renderScreen(CatalogSearchScreen, {
    services: createCatalogServices(),
    params: FAILED_SCAN,
  });
  await pressButton('20 pesos mexico');
  await pressButton(/20 Pesos/);

  await pressButton('Yes, this is it');

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('Report', { noteId: 'note-1' }),
  );
});

test('files a failed scan by hand, with the country’s code and a bare Pick number', async () => {
  const { services, onNavigate } = renderScreen(ManualEntryScreen, {
    services: createCatalogServices(),
    params: FAILED_SCAN,
  });
  fireEvent.changeText(screen.getByLabelText('Country'), 'mex');
  await pressButton('Mexico');
  fireEvent.changeText(screen.getByLabelText('Denomination'), '5 Pesos');
  fireEvent.changeText(screen.getByLabelText(/Pick number/), 'P-60');

  await pressButton('Save');

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  expect(JSON.parse(services.server.history.post[0].data)).toEqual({
    year: null,
    manualEntry: {
      country: 'Mexico',
      countryCode: 'MX',
      denomination: '5 Pesos',
      pickNumber: '60',
    },
  });
});
