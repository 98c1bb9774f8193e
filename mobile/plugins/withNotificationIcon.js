const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');
const { MARK_PATH } = require('../assets/mark');

const DRAWABLE = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:fillColor="#FFFFFFFF" android:fillType="evenOdd" android:pathData="${MARK_PATH}"/>
</vector>
`;

/** Adds `ic_notification`. Android draws only a small icon's outline, so the launcher icon would be a blob. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const folder = path.join(project.modRequest.platformProjectRoot, 'app/src/main/res/drawable');
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, 'ic_notification.xml'), DRAWABLE);
      return project;
    },
  ]);
