// Serves the browser preview. Usage: npm run dev -- [--port 8081]
import {createRequire} from 'node:module';
import path from 'node:path';
import {parseArgs} from 'node:util';

const require = createRequire(import.meta.url);
const previewDirectory = import.meta.dirname;
const {values: options} = parseArgs({
  options: {port: {type: 'string', default: '8081'}},
});

Object.assign(process.env, {
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
});

// Even with --localhost, the Expo CLI looks up the route to a public address over UDP.
const loopback = {address: '127.0.0.1', gateway: null, internal: true};
Object.assign(require('lan-network'), {
  lanNetwork: async () => loopback,
  lanNetworkSync: () => loopback,
});

// NativeWind reads the Tailwind configuration from the working directory.
process.chdir(path.dirname(previewDirectory));

const cliPath = require.resolve('expo/bin/cli');
const cliArguments = [
  'start',
  previewDirectory,
  '--localhost',
  '--port',
  options.port,
];
process.argv = [process.execPath, cliPath, ...cliArguments];
require(cliPath);
