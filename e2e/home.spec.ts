import frenchHome from '../frontend/locales/fr/home';
import { expect, test } from './support/fixtures';
import { createPushToken, findRingPush } from './support/pushes';
import { fetchHistory } from './support/server';

test('acceptance check 1: switching property lists only its entrances', async ({
  createSite,
  openPhone,
}) => {
  const { holder } = await createSite();
  await createSite({
    name: 'Juniper Hills',
    entrances: [{ name: 'Clubhouse', type: 'door' }],
    members: [{ name: holder.name, email: holder.email }],
  });
  const phone = await openPhone(holder);
  await expect(phone.getButton('Open Lobby')).toBeVisible();

  await phone.getButton('Switch property: Alder Court').click();
  await phone.page.getByRole('radio', { name: /Juniper Hills/ }).click();

  await expect(phone.getButton('Open Clubhouse')).toBeVisible();
  await expect(phone.getButton(/^Open /)).toHaveCount(1);
});

test('acceptance check 2: Open pulses the gate once and History shows an app unlock', async ({
  createSite,
  openPhone,
}) => {
  const site = await createSite();
  const phone = await openPhone(site.holder);

  await phone.getButton('Open Main Gate').click();

  await expect(phone.getButton('Opened Main Gate')).toHaveText(/Opened/);
  expect(site.getEntrance('Main Gate').relay.pulseTimes).toHaveLength(1);
  expect(site.getEntrance('Lobby').relay.pulseTimes).toHaveLength(0);
  await phone.openTab('History');
  await expect(phone.getButton(/Main Gate.*Opened/)).toBeVisible();
  expect(await fetchHistory(site.holder)).toMatchObject([
    { type: 'unlock', result: 'ok', source: 'app' },
  ]);
});

test('a relay that fails is never shown as Opened', async ({ createSite, openPhone }) => {
  const site = await createSite();
  const phone = await openPhone(site.holder);
  site.entrance.relay.pulse = async () => ({ outcome: 'unknown' });

  await phone.getButton('Open Lobby').click();

  await expect(phone.getText(/Entrance didn.t respond/)).toBeVisible();
  await expect(phone.getButton('Opened Lobby')).toBeHidden();
});

test('acceptance check 8: with everyone in Do Not Disturb no phone rings and the call is missed', async ({
  createSite,
  openPhone,
  openPanel,
}) => {
  const site = await createSite({
    members: [{ name: 'Maya Chen' }, { name: 'Daniel Okafor', dndEnabled: true }],
  });
  const deviceToken = createPushToken();
  const [holderPhone, memberPhone, panel] = await Promise.all([
    openPhone(site.holder, { push: { tokens: { deviceToken, voipToken: null } } }),
    openPhone(site.getMember('Daniel Okafor')),
    openPanel(site.entrance),
  ]);
  const dndSaved = holderPhone.page.waitForResponse('**/api/v1/dnd');
  await holderPhone.page.getByRole('switch', { name: 'Do Not Disturb' }).click();
  await dndSaved;

  await panel.callUnit();

  await expect(panel.getText('Unavailable')).toBeVisible();
  for (const phone of [holderPhone, memberPhone]) {
    await phone.openTab('History');
    await expect(phone.getButton(/Lobby.*Missed/)).toBeVisible();
    await expect(phone.getButton('Accept')).toBeHidden();
  }
  expect(await findRingPush(deviceToken)).toBeUndefined();
});

test('acceptance check 10: choosing French translates every label on Home', async ({
  createSite,
  openPhone,
}) => {
  const site = await createSite({ entrances: [{ name: 'Nord', type: 'gate' }] });
  const phone = await openPhone(site.holder);
  await phone.getButton('Settings').click();

  await phone.getButton(/^Language/).click();
  await phone.page.getByRole('radio', { name: /Français/ }).click();
  await phone.getButton('Retour').click();

  await expect(phone.getButton('Ouvrir Nord')).toBeVisible();
  await expect
    .poll(() => phone.listVisibleLabels())
    .toEqual(
      [
        'Alder Court',
        'Logement 4B',
        'Ne pas déranger',
        frenchHome.dnd.off,
        'ENTRÉES',
        'Nord',
        'Portail',
        'Ouvrir',
        'Accueil',
        'Pass',
        'Historique',
        'Foyer',
      ].sort(),
    );
});
