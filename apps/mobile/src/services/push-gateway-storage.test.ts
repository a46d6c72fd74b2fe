import { setStorageFailure } from '../../../../test/app/support/fake-async-storage';
import { resetStores } from '../../../../test/app/support/store-registry';
import { persistedPushGatewayStorage } from './push-gateway-storage';

const { loadToken } = persistedPushGatewayStorage;

test('concurrent first calls and a later launch load the same token', async () => {
  const tokens = await Promise.all([loadToken(), loadToken()]);
  resetStores();

  const token = await loadToken();

  expect(token).toHaveLength(36);
  expect(tokens).toEqual([token, token]);
});

test('a token that cannot be read is not replaced', async () => {
  const token = await loadToken();
  resetStores();
  setStorageFailure((operation) => operation === 'read');
  await expect(loadToken()).rejects.toThrow();

  setStorageFailure(null);

  expect(await loadToken()).toBe(token);
});
