import {ManualClock} from '../../dev/headless-phone/manualClock';
import {createTransferClient} from './transferClient';

const UPLOAD = {
  fields: {},
  fileFieldName: 'media',
  fileName: 'video.mp4',
  mimeType: 'video/mp4',
};

const createControlledClient = () => {
  const clock = new ManualClock();
  const transfer: any = {};
  const startTransfer = request =>
    new Promise<any>((resolve, reject) => {
      Object.assign(transfer, {request, resolve});
      request.signal.addEventListener('abort', () =>
        reject(new Error('aborted')),
      );
    });
  const onUnauthorized = jest.fn();
  const client = createTransferClient(
    {
      apiUrl: 'https://api.example',
      transfers: {uploadFile: startTransfer, downloadFile: startTransfer},
    },
    clock,
    {sessionToken: 'secret', onUnauthorized},
  );
  return {client, clock, transfer, onUnauthorized};
};

test('a slow upload completes for as long as it makes progress', async () => {
  const {client, clock, transfer} = createControlledClient();
  const upload = client.uploadFile('/catches', UPLOAD);

  for (let step = 1; step <= 30; step++) {
    clock.advance(19_999);
    transfer.request.onProgress(step, 30);
  }
  transfer.resolve({status: 201, body: '{"status":"measuring"}'});

  await expect(upload).resolves.toEqual({status: 'measuring'});
});

test('an upload fails as a network error after 20 s without progress', async () => {
  const {client, clock, transfer} = createControlledClient();
  const upload = client.uploadFile('/catches', UPLOAD);

  transfer.request.onProgress(1, 30);
  clock.advance(20_000);

  await expect(upload).rejects.toMatchObject({kind: 'network'});
});

test('a download from the API sends its headers and the session token', async () => {
  const {client, transfer} = createControlledClient();
  const headers = {'Accept-Language': 'es'};

  const download = client.downloadFile('/bar.pdf', {
    fileName: 'bar.pdf',
    headers,
  });
  transfer.resolve({status: 200});
  await download;

  expect(transfer.request.headers).toEqual({
    ...headers,
    Authorization: 'Bearer secret',
  });
});

test('a signed URL gets no session token', async () => {
  const {client, transfer} = createControlledClient();

  const download = client.downloadSignedUrl('https://cdn.example/a', {
    fileName: 'a.jpg',
  });
  transfer.resolve({status: 200});
  await download;

  expect(transfer.request.headers).toBeUndefined();
});

test('a 401 from a signed URL does not end the session', async () => {
  const {client, transfer, onUnauthorized} = createControlledClient();

  const download = client.downloadSignedUrl('https://cdn.example/a', {
    fileName: 'a.jpg',
  });
  transfer.resolve({status: 401});

  await expect(download).rejects.toMatchObject({statusCode: 401});
  expect(onUnauthorized).not.toHaveBeenCalled();
});
