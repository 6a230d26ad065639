// Keeps a class's records out of Google and iCloud backups and out of device-to-device transfer.
const {
    AndroidConfig,
    withAndroidManifest,
    withAppDelegate,
    withDangerousMod,
} = require('expo/config-plugins');
const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const rulesName = 'data_extraction_rules';
const exclusions = ['root', 'file', 'database', 'sharedpref', 'external']
    .map((domain) => `        <exclude domain="${domain}" path="." />`)
    .join('\n');
const rules = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <cloud-backup>
${exclusions}
    </cloud-backup>
    <device-transfer>
${exclusions}
    </device-transfer>
</data-extraction-rules>
`;

// Set at every launch, because file operations can reset the flag.
const exclusion = `    let documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    for name in ["records", "photos"] {
      var folder = documents.appendingPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }

`;

/** From Android 12, `allowBackup: false` no longer stops a transfer to a new device. */
function withoutAndroidTransfer(config) {
    const named = withAndroidManifest(config, (mod) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
        application.$['android:dataExtractionRules'] = `@xml/${rulesName}`;
        return mod;
    });
    return withDangerousMod(named, [
        'android',
        (mod) => {
            const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
            mkdirSync(folder, { recursive: true });
            writeFileSync(join(folder, `${rulesName}.xml`), rules);
            return mod;
        },
    ]);
}

function withoutICloud(config) {
    return withAppDelegate(config, (mod) => {
        const { contents } = mod.modResults;
        const launch = /didFinishLaunchingWithOptions launchOptions:[^{]*\{\n/;
        if (!launch.test(contents)) {
            throw new Error('AppDelegate has no launch method in which to turn off iCloud backup.');
        }
        if (!contents.includes(exclusion))
            mod.modResults.contents = contents.replace(launch, `$&${exclusion}`);
        return mod;
    });
}

module.exports = (config) => withoutICloud(withoutAndroidTransfer(config));
