import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Lesson Arc',
  slug: 'lesson-arc',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.lessonarc', supportsTablet: true },
  android: { package: 'app.lessonarc' },
};

export default config;
