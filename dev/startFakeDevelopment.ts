import {getAvailablePort} from './developmentPorts';
import {startFakeApi} from './fake-api/startFakeApi';
import {APP_LINK_PATH} from './preview/previewConfig';
import {watchPreview} from './preview/watchPreview';
import {runUntilSignal} from './runUntilSignal';

runUntilSignal(async registerStop => {
  const previewPort = await getAvailablePort('FAKE_PREVIEW_PORT');
  const previewUrl = `http://127.0.0.1:${previewPort}`;

  const api = await startFakeApi({appLinkPrefix: previewUrl + APP_LINK_PATH});
  registerStop(api.close);

  console.log('Building the app…');
  const preview = await watchPreview(previewPort, {
    apiUrl: api.url,
    isFakeApi: true,
  });
  registerStop(preview.stop);

  console.log(`
  App            ${previewUrl}
  In-memory API  ${api.url}

Press Ctrl+C to stop.`);
});
