module.exports = {
  name: 'Youngflood',
  slug: 'youngflood',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  extra: {
    backendUrl: process.env.BACKEND_URL ?? 'http://localhost:8787',
    hasAndroidMapKey: Boolean(process.env.ANDROID_MAPS_API_KEY),
  },
};
