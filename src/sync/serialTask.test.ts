import {createSerialTask} from './serialTask';

it('runs once more for any number of calls during a run', async () => {
  const task = jest.fn(
    () => new Promise<void>(resolve => setTimeout(resolve, 100)),
  );
  const requestRun = createSerialTask(task);
  void requestRun();
  await jest.advanceTimersByTimeAsync(50);

  void requestRun();
  void requestRun();
  await jest.advanceTimersByTimeAsync(1000);

  expect(task).toHaveBeenCalledTimes(2);
});

it('runs again after a failure', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('Task failed'));
  const requestRun = createSerialTask(task);
  await expect(requestRun()).rejects.toThrow('Task failed');

  await requestRun();

  expect(task).toHaveBeenCalledTimes(2);
});
