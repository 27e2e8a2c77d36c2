const { withAppDelegate } = require("expo/config-plugins")

const LAUNCH = /didFinishLaunchingWithOptions launchOptions:[^{]*\{\n/

const EXCLUDE = `    // Notes and media belong to the company, so they stay out of a personal iCloud backup.
    for place in [FileManager.SearchPathDirectory.documentDirectory, .applicationSupportDirectory] {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      var folder = try? FileManager.default.url(
        for: place, in: .userDomainMask, appropriateFor: nil, create: true)
      try? folder?.setResourceValues(values)
    }

`

/** iOS's counterpart of Android's `allowBackup: false`, for which Expo has no setting. */
module.exports = config =>
  withAppDelegate(config, mod => {
    const { contents } = mod.modResults
    if (!LAUNCH.test(contents)) throw new Error("AppDelegate.swift has no launch method to extend")
    if (!contents.includes(EXCLUDE)) {
      mod.modResults.contents = contents.replace(LAUNCH, launch => launch + EXCLUDE)
    }
    return mod
  })
