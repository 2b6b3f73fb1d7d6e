import { createMemoryFiles } from '../jest/services';
import { createHttpClient } from '../src/services/httpClient';
import type { Scan } from '../src/types';
import { installFakeApi, type FakeApiMode } from './FakeApi';

function createFakeApi(mode: FakeApiMode) {
  const http = createHttpClient('');
  const { scanEvents } = installFakeApi(http, createMemoryFiles(), mode);
  const finishedScan = new Promise<unknown>(resolve =>
    scanEvents.connect('', { onConnected() {}, onScanFinished: resolve }),
  );
  function upload() {
    const form = new FormData();
    form.append('id', 'scan-1');
    return http.post('/scans', form);
  }
  return { http, upload, finishedScan: finishedScan as Promise<Scan> };
}

test('"success" files the fixed note', async () => {
  const { http, upload, finishedScan } = createFakeApi('success');

  await upload();

  const { data: note } = await http.get(
    `/notes/${(await finishedScan).noteId}`,
  );
  expect(note.denomination).toBe('20 Dollars');
});

test('"fail" ends the scan with not_banknote', async () => {
  const { upload, finishedScan } = createFakeApi('fail');

  await upload();

  expect(await finishedScan).toMatchObject({
    status: 'failed',
    errorCode: 'not_banknote',
  });
});

test('"timeout" times the upload out', async () => {
  await expect(createFakeApi('timeout').upload()).rejects.toMatchObject({
    code: 'ECONNABORTED',
  });
});

test('"quota" answers 429', async () => {
  await expect(createFakeApi('quota').upload()).rejects.toMatchObject({
    response: { status: 429 },
  });
});
