const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** AsyncStorage on Android refuses writes past 6 MB, which a few years of records would reach. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (project) => {
    project.modResults = project.modResults.filter(({ key }) => key !== KEY);
    project.modResults.push({ type: 'property', key: KEY, value: String(megabytes) });
    return project;
  });
