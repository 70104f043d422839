const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser build puts a font and a glyph map with only our icons in this folder.
const iconSubset = process.env.ICON_SUBSET_DIR;

config.resolver.resolveRequest = (context, name, platform) => {
  const isIconFile = /\/MaterialDesignIcons\.(ttf|json)$/.test(name);
  const wanted =
    iconSubset && isIconFile
      ? path.join(iconSubset, path.basename(name))
      : name;
  return context.resolveRequest(context, wanted, platform);
};

// A browser has no precompiled bytecode, so it runs a module only when that is first used.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: platform === 'web',
  },
});

module.exports = config;
