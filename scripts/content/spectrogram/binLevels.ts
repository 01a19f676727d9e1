import { calculateQuantile } from '../quantile';
import type { FrequencyBin } from './stft';

/** Low enough to fall between the notes of a dense song. */
const NOISE_QUANTILE = 0.25;
/** Noise power is exponentially distributed: 0.1% of it exceeds 24 times its lower quartile. */
const NOISE_MARGIN = 24;
const PEAK_QUANTILE = 0.995;
/** Ambient noise is strongest below this frequency. */
const AMBIENT_NOISE_MAX_HZ = 3000;
const RUMBLE_CUTOFF_HZ = 500;

export type BinLevels = FrequencyBin & {
  /** The power that stationary background noise rarely exceeds. */
  noiseCeiling: number;
  /** The power of the bin's loudest notes above `noiseCeiling`. */
  signalPeak: number;
};

/** A second-order high-pass response, so that wind and handling noise do not outweigh the bird. */
function attenuateRumble({ frequencyHz, powers }: FrequencyBin): FrequencyBin {
  const gain = 1 / (1 + (RUMBLE_CUTOFF_HZ / frequencyHz) ** 4);
  return { frequencyHz, powers: powers.map((power) => power * gain) };
}

export function measureBinLevels(bins: FrequencyBin[]): BinLevels[] {
  const estimates = bins.map(attenuateRumble).map((bin) => ({
    bin,
    stationaryPower: calculateQuantile(bin.powers, NOISE_QUANTILE),
  }));
  const ambientEstimates = estimates.filter(({ bin }) => bin.frequencyHz <= AMBIENT_NOISE_MAX_HZ);
  const ambientPower = Math.max(...ambientEstimates.map(({ stationaryPower }) => stationaryPower));

  return estimates.map(({ bin, stationaryPower }) => {
    // Stationary sound above the ambient power is signal, such as the trill of a Grasshopper Warbler.
    const noiseCeiling = Math.min(stationaryPower, ambientPower) * NOISE_MARGIN;
    const signalPeak = Math.max(0, calculateQuantile(bin.powers, PEAK_QUANTILE) - noiseCeiling);
    return { ...bin, noiseCeiling, signalPeak };
  });
}
