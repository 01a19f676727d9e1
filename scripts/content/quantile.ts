/** `fraction` is 0–1. Returns 0 for empty `values`. */
export function calculateQuantile(values: ArrayLike<number>, fraction: number): number {
  return new Float32Array(values).sort()[Math.floor(fraction * (values.length - 1))] ?? 0;
}
