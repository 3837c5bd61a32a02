import { readJsonBody } from '../readJsonBody';

const CHUNK_BYTES = 100_000;

function createEndlessResponse(headers = {}) {
  const download = { byteCount: 0, isCancelled: false };
  const source = {
    pull(controller) {
      download.byteCount += CHUNK_BYTES;
      controller.enqueue(new Uint8Array(CHUNK_BYTES));
    },
    cancel() {
      download.isCancelled = true;
    },
  };
  const body = new ReadableStream(source, { highWaterMark: 0 });
  return { response: new Response(body, { headers }), download };
}

test('cancels at the first chunk when Content-Length exceeds 2 MB', async () => {
  const { response, download } = createEndlessResponse({ 'Content-Length': '2000001' });
  await expect(readJsonBody(response)).rejects.toThrow('body exceeds 2000000 bytes');
  expect(download).toEqual({ byteCount: CHUNK_BYTES, isCancelled: true });
});

test('cancels after 2 MB when there is no Content-Length', async () => {
  const { response, download } = createEndlessResponse();
  await expect(readJsonBody(response)).rejects.toThrow('body exceeds 2000000 bytes');
  expect(download).toEqual({ byteCount: 2_000_000 + CHUNK_BYTES, isCancelled: true });
});
