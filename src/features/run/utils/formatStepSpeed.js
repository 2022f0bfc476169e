import { formatPace, formatSpeed } from '@/shared/utils/formatQuantity';

/** Returns a step's speed for a treadmill, and its pace outdoors. */
export function formatStepSpeed({ speedKmh }, { mode, units }) {
  return mode === 'treadmill' ? formatSpeed(speedKmh, units) : formatPace(speedKmh, units);
}
