const { withAppBuildGradle } = require('expo/config-plugins');

const CHECK_PATTERN = /\n\/\/ Begin release settings check[^]*?\/\/ End release settings check\n/;

function createGradleCheck(missingSettings) {
  return `
// Begin release settings check
tasks.matching { it.name == 'preReleaseBuild' }.configureEach {
    doFirst {
        throw new GradleException('Set ${missingSettings.join(', ')} and run expo prebuild again.')
    }
}
// End release settings check
`;
}

/** Fails an Android release build if a variable in `settingNames` was unset during prebuild. */
module.exports = function withReleaseSettingsCheck(config, settingNames) {
  const missingSettings = settingNames.filter((name) => !process.env[name]);

  return withAppBuildGradle(config, (gradleConfig) => {
    const buildFile = gradleConfig.modResults;
    buildFile.contents = buildFile.contents.replace(CHECK_PATTERN, '');
    if (missingSettings.length > 0) buildFile.contents += createGradleCheck(missingSettings);
    return gradleConfig;
  });
};
