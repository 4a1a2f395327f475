/** A phone's release build has no other way to learn the backend's address, and sends tokens there. */
module.exports = function checkApiUrl({ dev, platform }) {
  const url = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (dev || platform === 'web' || (url.startsWith('https://') && URL.canParse(url))) return;
  throw new Error(
    'A release build for a phone needs EXPO_PUBLIC_API_URL: the backend’s https:// address.',
  );
};
