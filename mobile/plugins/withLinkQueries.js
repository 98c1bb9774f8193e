const { withAndroidManifest } = require('expo/config-plugins');

const opening = (scheme) => ({
  action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
  data: [{ $: { 'android:scheme': scheme } }],
});

/** Android 11 and later hide the apps that open a kind of link unless the manifest names it. */
module.exports = (config, { schemes }) =>
  withAndroidManifest(config, (project) => {
    const [queries] = project.modResults.manifest.queries;
    const others = queries.intent.filter(({ data }) => !schemes.includes(data?.[0].$['android:scheme']));
    queries.intent = [...others, ...schemes.map(opening)];
    return project;
  });
