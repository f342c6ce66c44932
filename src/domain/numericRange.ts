/** The values that a slider or stepper offers. Both ends are inclusive. */
export interface NumericRange {
  minimum: number;
  maximum: number;
  step: number;
}

/** Returns the value of `range` that is nearest to `value`, without floating-point residue. */
export function snapToRange(value: number, range: NumericRange): number {
  'worklet';
  const stepCount = Math.round((value - range.minimum) / range.step);
  const snappedValue = Number((range.minimum + stepCount * range.step).toFixed(6));
  return Math.min(range.maximum, Math.max(range.minimum, snappedValue));
}
