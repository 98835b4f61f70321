const STORAGE_KEY = 'fitterly.administratorToken';

export function getSessionToken() {
  return localStorage.getItem(STORAGE_KEY);
}

export function saveSessionToken(token) {
  localStorage.setItem(STORAGE_KEY, token);
}

export function deleteSessionToken() {
  localStorage.removeItem(STORAGE_KEY);
}
