import webpack from 'webpack';
import WebpackDevServer from 'webpack-dev-server';
import {PREVIEW_CONFIG_PATH, type PreviewConfig} from './previewConfig';
import {createWebpackConfig, STATIC_DIRECTORIES} from './webpackConfig';

/** Serves the preview on loopback with live reload. Resolves after the first build. */
export const watchPreview = async (port: number, config: PreviewConfig) => {
  const compiler = webpack(createWebpackConfig('development'));
  const firstBuild = new Promise(resolve =>
    compiler.hooks.done.tap('watchPreview', resolve),
  );
  const server = new WebpackDevServer(
    {
      host: '127.0.0.1',
      port,
      hot: false,
      compress: false,
      setupExitSignals: false,
      static: STATIC_DIRECTORIES,
      historyApiFallback: true,
      client: {
        logging: 'warn',
        overlay: {warnings: false, runtimeErrors: false},
      },
      setupMiddlewares: (middlewares, {app}) => {
        app?.get(PREVIEW_CONFIG_PATH, (_request, response) => {
          response.json(config);
        });
        return middlewares;
      },
    },
    compiler,
  );
  await server.start();
  await firstBuild;
  return {
    stop: async () => {
      await server.stop();
      // Closing the compiler writes its filesystem cache.
      await new Promise(resolve => compiler.close(resolve));
    },
  };
};
