module.exports = {
  dependencies: {
    'uilib-native': {
      platforms: {
        android: {
          // React Native's Gradle plugin qualifies only the first class name
          // of a library, even if it is already qualified. This one has three.
          packageInstance: [
            'new DynamicFontPackage()',
            'new com.wix.reactnativeuilib.highlighterview.HighlighterViewPackage()',
            'new com.wix.reactnativeuilib.keyboardinput.KeyboardInputPackage(getApplication())',
          ].join(', '),
        },
      },
    },
  },
};
