import { SAMPLE_CAPACITY, SampleBuffer } from './sample-buffer';

function createFilledBuffer(tickCount) {
  const buffer = new SampleBuffer();
  for (let tick = 0; tick < tickCount; tick += 1) buffer.channels.flow[tick % SAMPLE_CAPACITY] = tick;
  buffer.endTick = tickCount;
  return buffer;
}

it('reads a range across the wrap in time order', () => {
  const samples = createFilledBuffer(SAMPLE_CAPACITY + 10).readRange('flow', SAMPLE_CAPACITY - 1, SAMPLE_CAPACITY + 2);

  expect([...samples]).toEqual([SAMPLE_CAPACITY - 1, SAMPLE_CAPACITY, SAMPLE_CAPACITY + 1]);
});

it('rejects a range that has been overwritten', () => {
  expect(() => createFilledBuffer(SAMPLE_CAPACITY + 10).readRange('flow', 9, 20)).toThrow('startTick 9');
});
