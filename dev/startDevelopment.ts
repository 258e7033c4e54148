import path from 'node:path';
import {DemoLogin} from './demo/demoLogin';
import {getAvailablePort} from './developmentPorts';
import {APP_LINK_PATH} from './preview/previewConfig';
import {watchPreview} from './preview/watchPreview';
import {runUntilSignal} from './runUntilSignal';
import {startDevServer} from './server/devServer';

const DATA_DIRECTORY = path.resolve(__dirname, '../.data');

runUntilSignal(async registerStop => {
  const previewPort = await getAvailablePort('PREVIEW_PORT');
  const previewUrl = `http://127.0.0.1:${previewPort}`;

  const server = await startDevServer({
    measurer: 'real',
    port: await getAvailablePort('PORT'),
    inboxPort: await getAvailablePort('INBOX_PORT'),
    dataDirectory: DATA_DIRECTORY,
    environment: {APP_LINK_PREFIX: previewUrl + APP_LINK_PATH},
  });
  registerStop(server.stop);

  const demoLogin = new DemoLogin(server, DATA_DIRECTORY);
  await demoLogin.start();
  registerStop(() => demoLogin.stop());

  console.log('Building the app…');
  const preview = await watchPreview(previewPort, {
    apiUrl: server.url,
    toolLinks: [
      {label: 'Inbox (mail and SMS)', url: server.inbox.url},
      {label: 'API reference (OpenAPI)', url: `${server.url}/openapi.json`},
    ],
    loginLinks: [{label: 'Sign in as the demo angler', url: demoLogin.url}],
  });
  registerStop(preview.stop);

  console.log(`
  App    ${previewUrl}
  Demo   ${demoLogin.url} (signs in to a filled journal)
  Inbox  ${server.inbox.url} (mail and SMS)
  API    ${server.url}

Sign in with any address; its link arrives in the inbox. Press Ctrl+C to stop.`);
});
