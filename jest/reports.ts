import type { ComponentType } from 'react';

import { mockAlbumRoutes } from '../dev/fixtures/albumRoutes';
import { createNote } from '../dev/fixtures/notes';
import type { RootRoutes, ScreenProps } from '../src/navigation/types';
import type { Note, Schemas } from '../src/types';
import { renderScreen } from './render';
import { createTestServices, type TestServices } from './services';

export function createChecklistItem(
  overrides: Partial<Schemas['ChecklistItem']> = {},
): Schemas['ChecklistItem'] {
  return {
    id: 'watermark',
    name: 'Watermark',
    method: 'light',
    check: 'Hold the note up to a light.',
    isKey: true,
    side: 'front',
    position: { x: 0.8, y: 0.5 },
    isSeen: null,
    ...overrides,
  };
}

export function createAuthenticity(
  overrides: Partial<Schemas['Authenticity']>,
): Schemas['Authenticity'] {
  return { ...createNote().authenticity, ...overrides };
}

export function createCatalogType(
  overrides: Partial<Schemas['CatalogType']> = {},
): Schemas['CatalogType'] {
  return {
    id: 'mx-f-20',
    country: 'Mexico',
    countryCode: 'MX',
    issuer: 'Bank of Mexico',
    denomination: '20 Pesos',
    series: 'Family F',
    years: { first: 2006, last: 2019 },
    colors: ['blue'],
    frontSubject: 'Benito Juárez',
    backSubject: null,
    pickNumber: null,
    ...overrides,
  };
}

/** Renders a screen for one note. Routes that `mockRoutes` adds take precedence over the album's. */
export function renderNoteScreen<Name extends keyof RootRoutes>(
  component: ComponentType<ScreenProps<Name>>,
  overrides: Partial<Note> = {},
  mockRoutes?: (server: TestServices['server']) => void,
) {
  const services = createTestServices();
  const notes = [createNote(overrides)];
  mockRoutes?.(services.server);
  mockAlbumRoutes(services.server, notes);
  const params = { noteId: notes[0].id } as RootRoutes[Name];
  return {
    ...renderScreen(component, { services, params }),
    notes,
    listRequestBodies: (method: 'patch' | 'post') =>
      services.server.history[method].map(({ data }) => JSON.parse(data)),
  };
}
