import { forEachChunk } from '../scheduler';

it('covers every item once, with a shorter last chunk', async () => {
  const processChunk = jest.fn();

  await forEachChunk(5, processChunk, 3);

  expect(processChunk.mock.calls).toEqual([
    [0, 3],
    [3, 5],
  ]);
});

it('lets a timer run between two chunks that each exceed the time slice', async () => {
  const events: string[] = [];
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 100));
  setTimeout(() => events.push('timer'), 0);

  await forEachChunk(2, () => events.push('chunk'), 1);

  expect(events).toEqual(['chunk', 'timer', 'chunk']);
});
