import { expect, test } from './support/fixtures';
import { postFixture } from './support/server';

function createPairingCode(entranceId: string): Promise<{ code: string }> {
  return postFixture('pairing-codes', { entranceId });
}

test('a pairing code binds the panel to its entrance, also after a restart', async ({
  createSite,
  openPanel,
}) => {
  const site = await createSite();
  const { code } = await createPairingCode(site.getEntrance('Main Gate').id);
  const panel = await openPanel();

  await panel.submitPairingCode(code);
  await expect(panel.getText('Main Gate')).toBeVisible();
  await panel.page.reload();

  await expect(panel.getText('Main Gate')).toBeVisible();
  await expect(panel.getButton(/Call a resident/)).toBeVisible();
});

test('a used pairing code is refused', async ({ createSite, openPanel }) => {
  const site = await createSite();
  const { code } = await createPairingCode(site.entrance.id);
  const [firstPanel, secondPanel] = await Promise.all([openPanel(), openPanel()]);
  await firstPanel.submitPairingCode(code);
  await expect(firstPanel.getText('Lobby')).toBeVisible();

  await secondPanel.submitPairingCode(code);

  await expect(secondPanel.getText(/That code is wrong or has expired/)).toBeVisible();
});
