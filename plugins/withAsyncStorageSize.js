const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Android limits AsyncStorage to 6 MB by default, which one large event would fill. */
module.exports = function withAsyncStorageSize(appConfig, { sizeInMegabytes }) {
  return withGradleProperties(appConfig, (config) => {
    config.modResults = [
      ...config.modResults.filter((property) => property.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(sizeInMegabytes) },
    ];
    return config;
  });
};
