import path from 'node:path';
import HtmlWebpackPlugin from 'html-webpack-plugin';
import {DefinePlugin, type Configuration} from 'webpack';

export type PreviewMode = 'development' | 'production';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/.cache');

export const OUTPUT_DIRECTORY = path.join(__dirname, 'dist');

/** Served as they are, beside the bundle. */
export const STATIC_DIRECTORIES = [
  path.join(__dirname, 'public'),
  path.join(ROOT_DIRECTORY, 'app/assets'),
  path.join(ROOT_DIRECTORY, 'dev/samples/pictures'),
  path.join(ROOT_DIRECTORY, 'node_modules/@fontsource/roboto'),
];

/** Packages that ship Flow, JSX or worklets for the app's Babel to compile. */
const UNTRANSPILED_PACKAGES = [
  '@ant-design/icons-react-native',
  'react-native-chart-kit',
  'react-native-gesture-handler',
  'react-native-linear-gradient',
  'react-native-reanimated',
  'react-native-ui-lib',
  'react-native-worklets',
  'uilib-native',
  'wix-react-native-text-size',
];

const needsBabel = (filePath: string) =>
  !filePath.includes('node_modules') ||
  UNTRANSPILED_PACKAGES.some(name =>
    filePath.includes(path.join('node_modules', name, path.sep)),
  );

// The options do not depend on the mode, so that both modes share one cache.
const BABEL_OPTIONS = {
  cwd: ROOT_DIRECTORY,
  babelrc: false,
  configFile: false,
  envName: 'production',
  cacheDirectory: path.join(CACHE_DIRECTORY, 'preview-babel'),
  cacheCompression: false,
  sourceType: 'unambiguous',
  comments: true,
  compact: false,
  presets: [
    [
      'module:@react-native/babel-preset',
      {
        dev: false,
        disableImportExportTransform: true,
      },
    ],
  ],
  plugins: [
    ['@babel/plugin-proposal-decorators', {legacy: true}],
    ['react-native-worklets/plugin', {omitNativeOnlyData: true}],
  ],
};

export const createWebpackConfig = (mode: PreviewMode): Configuration => ({
  mode,
  context: __dirname,
  entry: './index.ts',
  output: {path: OUTPUT_DIRECTORY, publicPath: '/', clean: true},
  devtool: mode === 'development' && 'cheap-source-map',
  cache: {
    type: 'filesystem',
    cacheDirectory: path.join(CACHE_DIRECTORY, 'preview-webpack'),
    buildDependencies: {config: [__filename]},
  },
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    // Libraries ship their browser code as .web files.
    extensions: ['.web.js', '.js', '.ts', '.tsx', '.json'],
  },
  module: {
    rules: [
      {
        test: /\.[jt]sx?$/,
        include: needsBabel,
        loader: 'babel-loader',
        options: BABEL_OPTIONS,
      },
      {test: /\.m?js$/, resolve: {fullySpecified: false}},
      {test: /\.(png|jpg|gif)$/, type: 'asset/resource'},
    ],
  },
  plugins: [
    new DefinePlugin({__DEV__: mode === 'development'}),
    new HtmlWebpackPlugin({template: './index.html'}),
  ],
  optimization: {
    // A minified bundle throws at start-up, and the preview is only served locally.
    minimize: false,
    concatenateModules: false,
    sideEffects: true,
  },
  performance: false,
  infrastructureLogging: {level: 'warn'},
  stats: 'errors-warnings',
  // These import optional packages and native-only exports that they never use here.
  ignoreWarnings: [
    {module: /react-native-(ui-lib|linear-gradient|svg)|uilib-native/},
  ],
});
