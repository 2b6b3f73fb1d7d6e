import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { createNote } from '../../../dev/fixtures/notes';
import { pressButton } from '../../../jest/render';
import { renderNoteScreen } from '../../../jest/reports';
import type { TestServices } from '../../../jest/services';
import { CorrectDetailsScreen } from './CorrectDetailsScreen';
import { EditNotesScreen } from './EditNotesScreen';
import { OwnValueScreen } from './OwnValueScreen';
import { RecordSaleScreen } from './RecordSaleScreen';

async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function pickDate(services: TestServices, label: RegExp, date: Date) {
  await pressButton(label);
  act(() => services.DatePicker.mock.lastCall?.[0].onConfirm(date));
}

describe('Edit notes', () => {
  test('saves the notes, price, date and location, then closes', async () => {
    const { services, listRequestBodies, isClosed } =
      renderNoteScreen(EditNotesScreen);
    await fillField('Notes', 'From Grandpa');
    await fillField('Price paid', '12,50');
    await pickDate(services, /^Date acquired/, new Date(2024, 2, 9, 23, 59));
    await fillField('Storage location', 'Blue binder');

    await pressButton('Save');

    await waitFor(() => expect(isClosed()).toBe(true));
    expect(listRequestBodies('patch')).toEqual([
      {
        userNotes: 'From Grandpa',
        pricePaid: { amount: 12.5, currency: 'USD' },
        acquiredOn: '2024-03-09',
        storageLocation: 'Blue binder',
      },
    ]);
  });

  test('clears the date', async () => {
    const { notes } = renderNoteScreen(EditNotesScreen, {
      acquiredOn: '2024-03-09',
    });
    await pressButton('Clear the date');

    await pressButton('Save');

    await waitFor(() => expect(notes[0].acquiredOn).toBeNull());
  });

  test('saves a price in the chosen currency', async () => {
    const { notes } = renderNoteScreen(EditNotesScreen);
    await fillField('Price paid', '50');
    await pressButton(/Currency: USD/);
    await userEvent.press(await screen.findByRole('radio', { name: /EUR/ }));

    await pressButton('Save');

    await waitFor(() =>
      expect(notes[0].pricePaid).toEqual({ amount: 50, currency: 'EUR' }),
    );
  });

  test('shows an invalid field’s error and sends nothing', async () => {
    const { listRequestBodies } = renderNoteScreen(EditNotesScreen);
    await fillField('Price paid', '1,250');

    await pressButton('Save');

    expect(
      await screen.findByText(/no thousands separators/),
    ).toBeOnTheScreen();
    expect(listRequestBodies('patch')).toEqual([]);
  });

  test('keeps the text when saving fails', async () => {
    renderNoteScreen(EditNotesScreen, {}, server =>
      server.onPatch().networkError(),
    );
    await fillField('Notes', 'From Grandpa');

    await pressButton('Save');

    expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('From Grandpa');
  });

  test('asks before discarding typed text', async () => {
    const { isClosed } = renderNoteScreen(EditNotesScreen);
    await fillField('Notes', 'From Grandpa');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    expect(isClosed()).toBe(false);
  });
});

describe('Correct details', () => {
  test('sends only what was changed', async () => {
    const { listRequestBodies } = renderNoteScreen(CorrectDetailsScreen);
    await fillField('Serial number', 'NB 12345678 ★');

    await pressButton('Save');

    await waitFor(() =>
      expect(listRequestBodies('patch')).toEqual([
        { corrections: { serial: 'NB12345678*' } },
      ]),
    );
  });

  test('sends the chosen grade', async () => {
    const { notes } = renderNoteScreen(CorrectDetailsScreen);
    await pressButton(/Grade/);
    await userEvent.press(
      screen.getByRole('radio', { name: /^About Uncirculated/ }),
    );

    await pressButton('Save');

    await waitFor(() => expect(notes[0].corrections).toEqual({ grade: 'AU' }));
  });

  test('sends all traits when one changes', async () => {
    const { notes } = renderNoteScreen(CorrectDetailsScreen);
    fireEvent(await screen.findByLabelText('Star note'), 'valueChange', true);

    await pressButton('Save');

    await waitFor(() =>
      expect(notes[0].corrections).toEqual({
        traits: { star: true, replacement: false, error: null },
      }),
    );
  });

  test('undoes the corrections after a confirmation', async () => {
    const { notes } = renderNoteScreen(CorrectDetailsScreen, {
      corrections: { year: 2009 },
    });
    await pressButton('Undo my corrections');

    await pressButton('Undo');

    await screen.findByText('Corrections undone');
    expect(notes[0].corrections).toEqual({
      year: null,
      serial: null,
      grade: null,
      traits: null,
    });
  });
});

describe('Your value', () => {
  test('clears the value when the field is emptied', async () => {
    const { notes } = renderNoteScreen(OwnValueScreen, {
      ownValue: { amount: 40, currency: 'USD' },
    });
    await fillField('Value', '');

    await pressButton('Save');

    await waitFor(() => expect(notes[0].ownValue).toBeNull());
  });

  test('saves a certificate', async () => {
    const { notes } = renderNoteScreen(OwnValueScreen);
    await fillField('Grading company', 'PMG');
    await fillField('Grade on the label', '64 EPQ');

    await pressButton('Save');

    await waitFor(() =>
      expect(notes[0].certificate).toEqual({
        company: 'PMG',
        grade: '64 EPQ',
        number: '',
      }),
    );
  });

  test('requires the grade of a certificate', async () => {
    renderNoteScreen(OwnValueScreen);
    await fillField('Grading company', 'PMG');

    await pressButton('Save');

    expect(await screen.findByText('This can’t be empty.')).toBeOnTheScreen();
  });
});

test('asks for the date of a sale', async () => {
  renderNoteScreen(RecordSaleScreen);

  await pressButton('Save');

  expect(await screen.findByText('A date is needed.')).toBeOnTheScreen();
});

test('records a sale', async () => {
  const { services, listRequestBodies } = renderNoteScreen(
    RecordSaleScreen,
    {},
    server => server.onPost('/notes/note-1/sales').reply(201, createNote()),
  );
  await fillField('Sold for', '31.5');
  await pickDate(services, /^Date sold/, new Date(2024, 2, 9));
  await fillField('Where', 'Coin fair');

  await pressButton('Save');

  await screen.findByText('Sale recorded');
  expect(listRequestBodies('post')).toEqual([
    {
      title: '20 Dollars, United States, 2017',
      price: { amount: 31.5, currency: 'USD' },
      soldDate: '2024-03-09',
      sourceName: 'Coin fair',
      url: null,
    },
  ]);
});
