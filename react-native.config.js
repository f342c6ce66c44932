module.exports = {
  dependencies: {
    // notifee only runs the Android foreground service.
    '@notifee/react-native': { platforms: { ios: null } },
  },
};
