const { unstable_transformerPath } = require('expo/metro-config');

const expoTransformer = require(unstable_transformerPath);

/**
 * Modules with no import cycle, no mutable export and nothing that tree shaking can remove. Without
 * live bindings, each of their many exports is a plain property instead of a getter function.
 */
const CONSTANT_EXPORT_MODULES = [
  /^src\/(domain|services)\//,
  /^node_modules\/(valibot|lucide-react-native|re2js|@firebase\/util)\//,
];

/**
 * Modules that tree shaking must not process. Never list the target of an `export *` without the
 * module that re-exports it: Expo would find no exports in the target and remove it.
 */
const TREE_SHAKING_EXCLUSIONS = [
  // NativeWind inserts the styles into generated code, which tree shaking would generate again.
  /react-native-css-interop\/\.cache\//,
  // Tree shaking would remove their side-effect imports: global.css and Android's back handler.
  /src\/shell\/create(Unconfigured)?App\.tsx$/,
  /react-native\/Libraries\/ReactNative\/renderApplication\.js$/,
  // Tree shaking would make their imports eager, and so load every screen and animation at launch.
  /src\/shell\/(navigators|TabNavigator)\.tsx$/,
  /react-native-(reanimated|svg)\//,
  // Tree shaking would restore their live bindings.
  ...CONSTANT_EXPORT_MODULES,
];

function matchesAny(filename, patterns) {
  return patterns.some((pattern) => pattern.test(filename.replaceAll('\\', '/')));
}

function shouldTreeShake(filename, platform) {
  // Tree shaking takes minutes for each platform, and only the phone bundles are shipped.
  if (platform === 'web') return false;
  return !matchesAny(filename, TREE_SHAKING_EXCLUSIONS);
}

function getReleaseOptions(filename, options) {
  return {
    ...options,
    minify: true,
    customTransformOptions: {
      ...options.customTransformOptions,
      optimize: shouldTreeShake(filename, options.platform),
      liveBindings: String(!matchesAny(filename, CONSTANT_EXPORT_MODULES)),
      // Here `bytecode` only disables the minifier, although minified code compiles smaller.
      bytecode: undefined,
    },
  };
}

/** Expo's transformer, adjusted for the release builds in which .env.production sets `optimize`. */
function transform(config, projectRoot, filename, data, options) {
  const isRelease = Boolean(options.customTransformOptions?.optimize);
  const moduleOptions = isRelease ? getReleaseOptions(filename, options) : options;
  return expoTransformer.transform(config, projectRoot, filename, data, moduleOptions);
}

module.exports = { transform };
