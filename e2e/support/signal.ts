/** Cuts the connection, once the phone has saved the answers of these calls. */
export async function loseSignalAfter(page, ...calls) {
  await page.waitForFunction(
    (names) => names.every((name) => localStorage.getItem('saved-reads')?.includes(`"${name}"`)),
    calls,
  );
  await page.context().setOffline(true);
}
