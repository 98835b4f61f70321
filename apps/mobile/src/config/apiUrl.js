export function getApiUrl() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');
  }
  return apiUrl.replace(/\/$/, '');
}

/** The API returns file URLs as paths relative to its own address. */
export function resolveFileUrl(url) {
  return url.startsWith('/') ? `${getApiUrl()}${url}` : url;
}
