import { expect, test } from '@playwright/test';

test('an exported backup restores in a fresh browser', async ({ page, browser }) => {
  const tap = (name, on = page) => on.getByRole('button', { name }).first().click();
  await page.goto('/');
  for (const name of ['Continue', 'Not now', 'Import contacts', 'Try the example', 'Import 12 people']) await tap(name);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await tap(/^Backup/);
  await tap('Back up now');
  await expect(page.getByText('12 people · 0 logs')).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), tap('Export a copy')]);

  const fresh = await (await browser.newContext()).newPage();
  await fresh.goto('/');
  await tap('Restore a backup', fresh);
  const [chooser] = await Promise.all([fresh.waitForEvent('filechooser'), tap('Restore from file', fresh)]);
  await chooser.setFiles(await download.path());
  await tap(/^Restore$/, fresh);

  await expect(fresh.getByText('Restored')).toBeVisible();
  await fresh.getByRole('tab', { name: 'Contacts' }).click();
  await expect(fresh.getByText('Ben Okafor').last()).toBeVisible();
});
