import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { retainStream, takeRetainedStream } from './retainedStream';

function retainNewStream(signal = new AbortController().signal) {
  const stream = { active: true, getTracks: () => [{ stop: () => (stream.active = false) }] };
  retainStream(stream as unknown as MediaStream, signal);
  return stream;
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('document', new EventTarget());
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

it('stops the stream after the timeout', () => {
  const stream = retainNewStream();

  vi.runAllTimers();

  expect(stream.active).toBe(false);
});

it('stops the stream when the signal aborts', () => {
  const controller = new AbortController();
  const stream = retainNewStream(controller.signal);

  controller.abort();

  expect(stream.active).toBe(false);
});

it('stops the stream if the signal has already aborted', () => {
  expect(retainNewStream(AbortSignal.abort()).active).toBe(false);
});

it('stops the stream when the tab is hidden', () => {
  const stream = retainNewStream();

  document.dispatchEvent(new Event('visibilitychange'));

  expect(stream.active).toBe(false);
});

it('does not stop a stream that was taken', () => {
  const stream = retainNewStream();

  takeRetainedStream();
  vi.runAllTimers();

  expect(stream.active).toBe(true);
});

it('does not return a stream whose camera has stopped', () => {
  retainNewStream().active = false;

  expect(takeRetainedStream()).toBeNull();
});
