const path = require('node:path');

const {getDefaultConfig} = require('expo/metro-config');
const {withNativeWind} = require('nativewind/metro');

const {serveVendorFile} = require('./serveVendorFile');

const repositoryRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryRoot];
config.server.enhanceMiddleware = middleware => (request, response, next) =>
  serveVendorFile(request, response, () => middleware(request, response, next));

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, 'src/theme/global.css'),
  disableTypeScriptGeneration: true,
});
