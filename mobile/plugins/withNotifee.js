const { copyFileSync, mkdirSync } = require('node:fs');
const { join } = require('node:path');
const { withDangerousMod, withProjectBuildGradle } = require('expo/config-plugins');

// Notifee ships its core as a Maven folder inside the package, and Gradle has to be told where.
const REPOSITORY = `
allprojects {
  repositories {
    def notifee = ["node", "--print", "require.resolve('@notifee/react-native/package.json')"].execute(null, rootDir).text.trim()
    maven { url new File(new File(notifee).parentFile, "android/libs") }
  }
}
`;

const withRepository = (config) =>
  withProjectBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(REPOSITORY)) gradle.modResults.contents += REPOSITORY;
    return gradle;
  });

const withStatusBarIcon = (config) =>
  withDangerousMod(config, [
    'android',
    (android) => {
      const { projectRoot, platformProjectRoot } = android.modRequest;
      const drawables = join(platformProjectRoot, 'app/src/main/res/drawable');
      mkdirSync(drawables, { recursive: true });
      copyFileSync(
        join(projectRoot, 'assets/notification-icon.png'),
        join(drawables, 'notification_icon.png'),
      );
      return android;
    },
  ]);

module.exports = (config) => withStatusBarIcon(withRepository(config));
