import { readFileSync } from 'node:fs';

import { expect, test } from './belfry';

const NAME = '朝の鐘 (loud).wav';
const SOUND = readFileSync('app/assets/tones/siren.wav');

async function chooseFile(app, name, buffer) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.button('Choose a file').click();
  await (await chooser).setFiles({ name, buffer, mimeType: 'audio/wav' });
}

async function giveAlarmItsOwnFile(app) {
  await app.setPrice(99);
  await app.open([{ upperLimit: 100 }]);
  await app.openEditor();
  await app.button(/^Ringtone/).click();
  await chooseFile(app, NAME, SOUND);
  await expect(app.radio(`${NAME} Playing`)).toBeChecked();
  await expect(app.tone).toHaveText(NAME);
  await app.button('Close').click();
  await app.button('Save').click();
  await expect(app.cards.getByLabel('Own ringtone')).toBeVisible();
}

for (const fault of ['Break files', 'Lose files', 'Deny ringtone files']) {
  test(`a picked file rings after a reload, and the default after "${fault}"`, async ({
    app,
    page,
  }) => {
    await giveAlarmItsOwnFile(app);
    await page.reload();
    await app.feed(101);
    await expect(app.tone).toHaveText(NAME);

    await app.button('Snooze 5 min').click();
    await app.simulate(fault);
    await app.simulate('+5 min');
    await expect(app.tone).toHaveText('Carillon');
    await expect(app.ringing).toContainText(`${NAME} could not be played`);
  });
}

test('a file is kept once, and removing it says first what goes back to the default', async ({
  app,
}) => {
  await giveAlarmItsOwnFile(app);
  await app.goTo('Settings');
  await app.button('Ringtone Carillon 1 alarm has its own choice').click();
  await chooseFile(app, NAME, SOUND);
  await app.button(`Stop ${NAME}`).click();
  await expect(app.radio(`${NAME} Used by 1 alarm`)).toBeChecked();
  await app.button(`Remove ${NAME}`).click();
  await expect(
    app.text('These alarms will go back to the default: BTC/USD (Kraken).'),
  ).toBeVisible();
  await app.button('Remove').click();
  await expect(app.radio('Carillon')).toBeChecked();
  await app.feed(101);
  await expect(app.tone).toHaveText('Carillon');
});

test('a bad file is refused with its cause, and the old choice stays', async ({ app }) => {
  await app.open([], { ringtoneUri: 'belfry:pulse' });
  await app.goTo('Settings');
  await app.button(/^Ringtone/).click();
  for (const [bytes, cause] of [
    [Buffer.alloc(0), 'That file is empty.'],
    [Buffer.from('just words'), 'That file is not a sound'],
    [Buffer.alloc(20 * 2 ** 20 + 1), 'That file is larger than 20 MB.'],
  ]) {
    await chooseFile(app, 'tone.mp3', bytes);
    await expect(app.text(cause)).toBeVisible();
    await expect(app.radio('Pulse')).toBeChecked();
  }
});

test('a preview stops when the sheet closes, and when an alarm fires', async ({ app }) => {
  await app.setPrice(99);
  await app.open([{ upperLimit: 100 }]);
  await app.goTo('Settings');
  for (const [interrupt, heard] of [
    [() => app.button('Close').click(), 'Silent'],
    [() => app.feed(101), 'Carillon'],
  ]) {
    await app.button(/^Ringtone/).click();
    await app.button('Play Siren').click();
    await expect(app.tone).toHaveText('Siren');
    await interrupt();
    await expect(app.tone).toHaveText(heard);
  }
  await app.button('Turn off').click();
  await expect(app.button('Play Siren')).toBeVisible();
  await expect(app.tone).toHaveText('Silent');
});

test('Test ring plays a system sound as a real ring would, and changes no alarm', async ({
  app,
}) => {
  await app.open([{ lowerLimit: 1, vibrateOverride: false }]);
  await app.goTo('Settings');
  await app.button(/^Ringtone/).click();
  await app.button('System sounds').click();
  await app.button('Chirp').click();
  await expect(app.radio('Chirp Playing')).toBeChecked();
  await app.button('Close').click();
  await app.button('Test ring').click();
  await expect(app.tone).toHaveText('Chirp');
  await expect(app.motor).toHaveText('Vibrating');
  await app.button('Turn off').click();

  await app.goTo('Alarms');
  await app.openDetail();
  await expect(app.text('Chirp, no vibration')).toBeVisible();
  await app.button('Test ring').click();
  await expect(app.tone).toHaveText('Chirp');
  await expect(app.motor).toHaveText('Still');
  await app.button('Turn off').click();
  await expect(app.tone).toHaveText('Silent');
  await expect(app.text('This alarm has not rung yet.')).toBeVisible();
  await expect(app.cards).toContainText('Active');
});

test('the editor says when an alarm would be neither heard nor felt', async ({ app }) => {
  await app.open([{ lowerLimit: 1 }], { soundOn: false });
  await app.openEditor();
  await expect(app.radio('Default (off)', 'Sound')).toBeChecked();
  await app.radio('Off', 'Vibration').click();
  await expect(app.text('neither heard nor felt')).toBeVisible();
});

test('several ringing alarms each have their buttons, and the newest is heard', async ({
  app,
  page,
}) => {
  await app.setPrice(101);
  await app.open([
    { upperLimit: 100 },
    { upperLimit: 101 },
    { upperLimit: 110, ringtoneUri: 'belfry:siren' },
  ]);
  await expect(app.tone).toHaveText('Carillon');
  await app.feed(111);
  await expect(app.tone).toHaveText('Siren');
  await page
    .getByTestId('ringing-alarm')
    .filter({ hasText: 'limit 110' })
    .getByRole('button', { name: 'Snooze' })
    .click();
  await expect(app.tone).toHaveText('Carillon');
  await app.button('Turn off all').click();
  await expect(app.tone).toHaveText('Silent');
  await expect(app.cards).toContainText(['Off', 'Off', 'Snoozed']);
});

test('silence is warned of on the list and in a Test ring', async ({ app }) => {
  await app.open([{ lowerLimit: 1 }], { soundOn: false, vibrateOn: false });
  await expect(app.text('1 alarm will be neither heard nor felt')).toBeVisible();
  await app.button('Fix').click();
  await app.toggle('Sound').click();
  await app.simulate('Mute alarm volume');
  await app.button('Test ring').click();
  await expect(app.ringing).toContainText('The alarm volume is at zero');
});
