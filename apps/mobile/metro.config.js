const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Unistyles exports these without their extension, and Metro would warn at every import.
config.resolver.resolveRequest = (context, name, platform) => {
  const lacksExtension =
    platform === "web" && name.startsWith("react-native-unistyles/components/");
  return context.resolveRequest(context, lacksExtension ? `${name}.js` : name, platform);
};

module.exports = config;
