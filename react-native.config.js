module.exports = {
  // `npx react-native-asset` links these into android/ and ios/. Naming the
  // directory instead would link its license file too.
  assets: [
    './assets/fonts/RedditSans-Bold.ttf',
    './assets/fonts/RedditSans-Regular.ttf',
    './assets/fonts/RedditSans-SemiBold.ttf',
  ],
};
