import { createMemoryStorage } from '~/test/memoryStorage';
import { serializeTables } from '~/test/serializeTables';
import { getSettings, settingsTable } from '../settingsStore';

it('gives defaults to the members that saved settings lack', async () => {
  const values = await serializeTables({ settings: [{ comfort: 'hardy' }] });
  await settingsTable.load(createMemoryStorage(values));
  expect(getSettings()).toMatchObject({
    comfort: 'hardy',
    units: 'metric',
    windUnit: 'kn',
    theme: 'system',
    plus: false,
    trialEndsAt: null,
  });
});
