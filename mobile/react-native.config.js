// `npm run ios` runs `pod install` itself. The CLI's own step needs a Gemfile.
module.exports = { project: { ios: { automaticPodsInstallation: false } } };
