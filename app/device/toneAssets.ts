import carillon from '../assets/tones/carillon.wav';
import pulse from '../assets/tones/pulse.wav';
import siren from '../assets/tones/siren.wav';
import type { BuiltInTone } from '../src/engine/sound';

export const TONE_ASSETS: Record<BuiltInTone, number> = { carillon, pulse, siren };
