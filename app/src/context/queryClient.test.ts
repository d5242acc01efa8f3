import { MutationObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createQueryClient } from './queryClient';

test('a pending mutation without an observer does not run timers continuously', async () => {
  vi.useFakeTimers();
  const setTimeoutSpy = vi.spyOn(globalThis, 'setTimeout');
  onTestFinished(() => {
    setTimeoutSpy.mockRestore();
    vi.useRealTimers();
  });
  const mutationFn = () => new Promise(() => undefined);
  const observer = new MutationObserver(createQueryClient(), { mutationFn });
  void observer.mutate();
  observer.reset();
  setTimeoutSpy.mockClear();

  await vi.advanceTimersByTimeAsync(100);

  expect(setTimeoutSpy).not.toHaveBeenCalled();
});
