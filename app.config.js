export default {
  name: 'Rodavía',
  slug: 'rodavia',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.rodavia' },
  android: {
    package: 'app.rodavia',
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: '#2C7B76' },
  },
  web: { favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 240, backgroundColor: '#2C7B76' },
    ],
  ],
};
