import { focusManager, onlineManager } from '@tanstack/react-query';
import { render, waitFor } from '@testing-library/react-native';
import { getSettings, settingsTable } from '~/features/settings';
import { ServicesContext } from '~/hooks/useServices';
import { FREE_STATUS } from '~/services/billing';
import { createMemoryStorage } from '~/test/memoryStorage';
import { SubscriptionSync } from '../SubscriptionSync';

it.each([
  ['return to the app', () => [false, true].forEach(value => focusManager.setFocused(value))],
  ['reconnection', () => [false, true].forEach(value => onlineManager.setOnline(value))],
  ['a store event', billing => billing.subscribe.mock.lastCall[0]()],
])('refreshes the tier at launch and on %s', async (_, triggerRefresh) => {
  const billing = {
    getStatus: jest.fn(async () => ({ ...FREE_STATUS, plus: true })),
    subscribe: jest.fn(() => jest.fn()),
  };
  await settingsTable.load(createMemoryStorage());
  render(
    <ServicesContext value={{ billing, reminders: { cancelReminder: jest.fn() } }}>
      <SubscriptionSync />
    </ServicesContext>,
  );
  await waitFor(() => expect(getSettings().plus).toBe(true));

  billing.getStatus.mockResolvedValue(FREE_STATUS);
  triggerRefresh(billing);
  await waitFor(() => expect(getSettings().plus).toBe(false));
});
