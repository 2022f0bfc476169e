import { resolveInterruptedRun } from '@/domain/recording/interruptedRun';

describe('resolveInterruptedRun', () => {
  it.each`
    mode           | gapSec     | wasKilled | isAppActive | expected
    ${'treadmill'} | ${21_601}  | ${true}   | ${true}     | ${'finalise'}
    ${'treadmill'} | ${21_601}  | ${false}  | ${true}     | ${'finalise'}
    ${'outdoor'}   | ${21_601}  | ${true}   | ${false}    | ${'finalise'}
    ${'treadmill'} | ${21_600}  | ${true}   | ${true}     | ${'pause'}
    ${'treadmill'} | ${0}       | ${true}   | ${true}     | ${'pause'}
    ${'treadmill'} | ${-30_000} | ${true}   | ${true}     | ${'pause'}
    ${'treadmill'} | ${60}      | ${true}   | ${false}    | ${'pause'}
    ${'outdoor'}   | ${31}      | ${true}   | ${true}     | ${'pause'}
    ${'outdoor'}   | ${30}      | ${true}   | ${true}     | ${'continue'}
    ${'outdoor'}   | ${600}     | ${true}   | ${false}    | ${'continue'}
    ${'treadmill'} | ${21_600}  | ${false}  | ${true}     | ${'continue'}
  `(
    'returns $expected for $mode after $gapSec s (wasKilled $wasKilled, isAppActive $isAppActive)',
    ({ gapSec, expected, ...situation }) => {
      const resolution = resolveInterruptedRun({
        ...situation,
        savedAtMs: 0,
        nowMs: gapSec * 1000,
      });

      expect(resolution).toBe(expected);
    },
  );
});
