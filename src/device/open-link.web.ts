/** A browser never says whether an app took the link. */
export async function openLink(url: string): Promise<boolean> {
  Object.assign(document.createElement('a'), { href: url }).click();
  return true;
}
