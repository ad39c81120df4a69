export function getApiUrl(): string {
  const apiUrl = new URL(process.env.EXPO_PUBLIC_API_URL || '/api', window.location.origin);
  return apiUrl.href.replace(/\/$/, '');
}
