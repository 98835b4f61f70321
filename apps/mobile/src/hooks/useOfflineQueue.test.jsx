import { act, renderHook } from '@testing-library/react-native';
import { ApiError } from '../api/ApiError';
import { startSession } from '../auth/sessionStore';
import { OfflineQueue } from '../offline/offlineQueue';
import { CurrentUserProvider } from '../providers/CurrentUserProvider';
import { useQueueSynchronization } from './useOfflineQueue';

const USER = { id: 'account' };

function SignedInWrapper({ children }) {
  return <CurrentUserProvider user={USER}>{children}</CurrentUserProvider>;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('retries after a timeout without a connection event, and reports the acceptance', async () => {
  const sendItems = jest
    .fn()
    .mockRejectedValueOnce(new ApiError({ code: 'TIMEOUT' }))
    .mockResolvedValue([{ id: 'item' }]);
  const onItemsAccepted = jest.fn();
  const queue = new OfflineQueue({ name: 'testQueue', sendItems });
  startSession({ token: 'token', user: USER });
  queue.addItem(USER.id, { id: 'item' });
  renderHook(() => useQueueSynchronization(queue, onItemsAccepted), { wrapper: SignedInWrapper });

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(sendItems).toHaveBeenCalledTimes(2);
  expect(queue.getItems(USER.id)).toEqual([]);
  expect(onItemsAccepted).toHaveBeenCalledTimes(1);
});
