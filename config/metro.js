const { readFileSync } = require('node:fs');
const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const ROOT_DIRECTORY = join(__dirname, '..');

/** The app imports these and @hookform/resolvers requires them, which would bundle two builds. */
const DUAL_FORMAT_PACKAGES = ['react-hook-form', 'valibot'];

function resolveRequest(context, moduleName, platform) {
  const isESMImport = context.isESMImport || DUAL_FORMAT_PACKAGES.includes(moduleName);
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
}

/** Returns the Metro config of the release project or the dev project. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [ROOT_DIRECTORY];
  config.resolver.resolveRequest = resolveRequest;
  // Modules are evaluated on first use, which keeps Firebase and unopened screens out of start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // Browsers compile a parenthesised module factory while they parse, off the main thread.
  config.transformer.minifierConfig.output.wrap_func_args = true;
  if (projectDirectory === ROOT_DIRECTORY) {
    config.transformer.minifierConfig.compress.passes = 2;
    config.transformerPath = require.resolve('./releaseTransformer');
    // Metro's cache key covers only NativeWind's transformer, which wraps this one.
    config.cacheVersion = readFileSync(config.transformerPath, 'utf8');
  }
  return withNativeWind(config, {
    input: join(ROOT_DIRECTORY, 'global.css'),
    configPath: join(ROOT_DIRECTORY, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
