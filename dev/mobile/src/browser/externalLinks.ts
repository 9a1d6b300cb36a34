/** In a browser, expo-linking replaces the page. A new tab keeps the app open, as a phone does. */
export function openExternalLinksInNewTab(): void {
  // Not every browser has the Navigation API.
  window.navigation?.addEventListener('navigate', (event) => {
    const { url } = event.destination;
    if (event.cancelable && new URL(url).origin !== window.location.origin) {
      event.preventDefault();
      window.open(url, '_blank', 'noopener');
    }
  });
}
