import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import express from 'express';
import webpack from 'webpack';
import {APP_LINK_PATH} from './previewConfig';
import {
  createWebpackConfig,
  OUTPUT_DIRECTORY,
  STATIC_DIRECTORIES,
} from './webpackConfig';

const buildPreview = () =>
  new Promise<void>((resolve, reject) => {
    webpack(createWebpackConfig('production'), (error, stats) => {
      if (error || stats?.hasErrors()) {
        reject(error ?? new Error(stats?.toString('errors-only')));
      } else {
        resolve();
      }
    });
  });

/** Builds the preview once in production mode and serves it on an ephemeral port. */
export const servePreview = async () => {
  await buildPreview();

  const app = express();
  for (const directory of [OUTPUT_DIRECTORY, ...STATIC_DIRECTORIES]) {
    app.use(express.static(directory));
  }
  app.use(APP_LINK_PATH, (_request, response) =>
    response.sendFile('index.html', {root: OUTPUT_DIRECTORY}),
  );

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    stop: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
};
