export async function shareText(text: string): Promise<void> {
  // Many desktop browsers have no share sheet, and all of them can start a mail.
  if (!('share' in navigator)) {
    location.assign(`mailto:?body=${encodeURIComponent(text)}`);
    return;
  }
  await navigator.share({ text }).catch((error: unknown) => {
    const closedByUser = error instanceof DOMException && error.name === 'AbortError';
    if (!closedByUser) throw error;
  });
}
