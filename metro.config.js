const { createHash } = require('node:crypto');
const { basename } = require('node:path');
const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');
const { writeSubsets } = require('./tools/subsets');

// Set here so that every release bundle is shaken, whichever command makes it.
process.env.EXPO_UNSTABLE_TREE_SHAKING ??= '1';
process.env.EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH ??= '1';

const isRelease = process.env.NODE_ENV === 'production';
const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so forms and their libraries cost nothing at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The web bundle inlines the settings, and Metro's cache would otherwise serve those of an earlier build.
config.cacheVersion = createHash('sha256')
  .update(JSON.stringify(getConfig(__dirname).exp.extra))
  .digest('hex');

if (process.env.SAMPLE_TOWN === '1' && !isRelease) config.resolver.sourceExts.unshift('sample.ts');

/** A release takes only the glyphs that the app draws, and the validators that it calls. */
const withSubsets = async () => {
  const standIns = await writeSubsets();
  // The start-up benchmark builds its baseline with everything else the same.
  if (process.env.BENCH_BASELINE) standIns.set('App', require.resolve('./tools/bench/Baseline.tsx'));
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(context, standIns.get(basename(name)) ?? name, platform);
  return config;
};

module.exports = isRelease ? withSubsets() : config;
