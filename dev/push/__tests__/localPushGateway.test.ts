import { createLocalPushGateway } from '../localPushGateway';

test('a notification runs the recompute handler on the same device', async () => {
  const gateway = createLocalPushGateway();
  const handleRecompute = jest.fn();
  gateway.subscribeToRecompute(handleRecompute);

  await gateway.notifyRecompute('baby-1');

  expect(handleRecompute).toHaveBeenCalledWith('baby-1');
});

test('an unsubscribed handler is not run', async () => {
  const gateway = createLocalPushGateway();
  const handleRecompute = jest.fn();
  const unsubscribe = gateway.subscribeToRecompute(handleRecompute);

  unsubscribe();
  await gateway.notifyRecompute('baby-1');

  expect(handleRecompute).not.toHaveBeenCalled();
});
