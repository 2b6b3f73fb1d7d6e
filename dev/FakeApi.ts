import type { AxiosInstance } from 'axios';
import MockAdapter from 'axios-mock-adapter';

import type { ScanEventHandlers, ScanEvents } from '../src/services/capture';
import type { Files } from '../src/services/files';
import type { Note, Scan } from '../src/types';
import {
  createAccount,
  createEntitlement,
  createPlanOffer,
  createUsage,
  DAILY_LIMITS,
} from './fixtures/account';
import { mockAlbumRoutes } from './fixtures/albumRoutes';
import { createNote, createNoteSide, createScan } from './fixtures/notes';

/** How an upload ends: a fixed Note, a failed analysis, a timeout or status 429. */
export const FAKE_API_MODES = ['success', 'fail', 'timeout', 'quota'] as const;

export type FakeApiMode = (typeof FAKE_API_MODES)[number];

const RESPONSE_DELAY_MS = 150;
const ANALYSIS_DELAY_MS = 2500;

/** Answers the requests of `http` from memory. Returns the services that replace its other transports. */
export function installFakeApi(
  http: AxiosInstance,
  files: Files,
  mode: FakeApiMode,
): { files: Files; scanEvents: ScanEvents } {
  const server = new MockAdapter(http, { delayResponse: RESPONSE_DELAY_MS });
  const notes: Note[] = [];
  const scans = new Map<string, Scan>();
  const photosByKey = new Map<string, Blob>();
  const connections = new Set<ScanEventHandlers>();
  let entitlement = createEntitlement();

  function getAccount() {
    const chargedCount = [...scans.values()].filter(
      scan => scan.status !== 'failed',
    ).length;
    const dailyLimit = DAILY_LIMITS[entitlement.tier];
    return createAccount({
      entitlement,
      usage: createUsage(chargedCount, dailyLimit),
    });
  }

  function finishScan(id: string) {
    const scan =
      mode === 'fail'
        ? createScan({
            id,
            status: 'failed',
            errorCode: 'not_banknote',
            noteId: null,
          })
        : createScan({ id, noteId: `note-${id}` });
    scans.set(id, scan);
    if (scan.noteId) {
      notes.unshift(
        createNote({ id: scan.noteId, scan, sides: [createNoteSide(id)] }),
      );
    }
    connections.forEach(handlers => handlers.onScanFinished(scan));
  }

  function acceptScan(id: string): [number, object] {
    const { usage } = getAccount();
    if (mode === 'quota' || usage.scansLeft === 0) {
      return [429, { code: 'quota_exceeded', retryAt: usage.resetsAt }];
    }
    const scan = createScan({
      id,
      status: 'analyzing',
      noteId: null,
      completedAt: null,
    });
    scans.set(id, scan);
    setTimeout(() => finishScan(id), ANALYSIS_DELAY_MS);
    return [202, scan];
  }

  function getScanId(url = ''): string {
    return url.split('/')[2];
  }

  if (mode === 'timeout') {
    server.onPost('/scans').timeout();
  } else {
    server.onPost('/scans').reply(({ data: form }) => {
      photosByKey.set(form.get('id'), form.get('front'));
      return acceptScan(form.get('id'));
    });
  }
  server
    .onPost(/^\/scans\/.+\/retry$/)
    .reply(({ url }) => acceptScan(getScanId(url)));
  server
    .onGet(/^\/scans\/.+/)
    .reply(({ url }) => [
      scans.has(getScanId(url)) ? 200 : 404,
      scans.get(getScanId(url)),
    ]);
  server
    .onDelete(/^\/scans\/.+/)
    .reply(({ url }) => [scans.delete(getScanId(url)) ? 204 : 404]);

  server
    .onPost('/auth/session')
    .reply(() => [201, { token: 'fake-token', account: getAccount() }]);
  server.onDelete(/^\/(auth\/session|account)$/).reply(204);
  server.onAny('/account').reply(() => [200, getAccount()]);
  server
    .onGet('/billing/plans')
    .reply(() => [
      200,
      createPlanOffer({ isTrialAvailable: entitlement.isTrialAvailable }),
    ]);
  server.onGet('/billing/entitlement').reply(() => [200, entitlement]);
  server.onPut('/dev/plan').reply(({ data }) => {
    const { tier, status } = JSON.parse(data);
    entitlement = createEntitlement({
      tier: status === 'expired' ? 'free' : tier,
      status,
    });
    return [200, entitlement];
  });
  mockAlbumRoutes(server, notes);
  server.onAny().reply(503);

  return {
    files: {
      ...files,
      async download(url, _, path) {
        const photo = photosByKey.get(url.slice(url.lastIndexOf('/') + 1));
        if (!photo) {
          return 503;
        }
        await files.move(URL.createObjectURL(photo), path);
        return 200;
      },
    },
    scanEvents: {
      connect(_, handlers) {
        connections.add(handlers);
        return () => connections.delete(handlers);
      },
    },
  };
}
