import {
  advanceTimer,
  getElapsedMs,
  locateTimestamp,
  pauseTimer,
  resumeTimer,
  startTimer,
} from '@/domain/recording/runTimer';

const TIMER_ACTIONS = { tick: (timer) => timer, pause: pauseTimer, resume: resumeTimer };

/** Starts at 1,000 ms and applies each `[actionName, nowMs]`. */
function buildTimer(events) {
  return events.reduce(
    (timer, [actionName, nowMs]) => TIMER_ACTIONS[actionName](advanceTimer(timer, nowMs)),
    startTimer(1000),
  );
}

describe('getElapsedMs', () => {
  it('counts a gap without ticks', () => {
    const timer = advanceTimer(startTimer(1000), 601_000);

    expect(getElapsedMs(timer)).toBe(600_000);
  });

  it('excludes paused time', () => {
    const timer = buildTimer([
      ['pause', 5000],
      ['resume', 65_000],
      ['tick', 67_000],
    ]);

    expect(getElapsedMs(timer)).toBe(6000);
  });

  it('is unchanged by a clock that moves backwards', () => {
    const timer = buildTimer([
      ['tick', 9000],
      ['tick', 2000],
    ]);

    expect(getElapsedMs(timer)).toBe(8000);
  });

  it('keeps counting after the clock has moved backwards', () => {
    const timer = buildTimer([
      ['tick', 9000],
      ['tick', 2000],
      ['tick', 3000],
    ]);

    expect(getElapsedMs(timer)).toBe(9000);
  });
});

describe('locateTimestamp', () => {
  it.each([
    { description: 'before the start', timestampMs: 999, elapsedMs: undefined },
    { description: 'before the pause', timestampMs: 4000, elapsedMs: 3000 },
    { description: 'inside the pause', timestampMs: 30_000, elapsedMs: undefined },
    { description: 'after the resume', timestampMs: 66_000, elapsedMs: 5000 },
    { description: 'with a fraction', timestampMs: 66_000.4, elapsedMs: 5000 },
    { description: 'ahead of the clock', timestampMs: 80_000, elapsedMs: 6000 },
  ])('gives $elapsedMs ms for a timestamp $description', ({ timestampMs, elapsedMs }) => {
    const timer = buildTimer([
      ['pause', 5000],
      ['resume', 65_000],
      ['tick', 67_000],
    ]);

    expect(locateTimestamp(timer, timestampMs)?.elapsedMs).toBe(elapsedMs);
  });
});
