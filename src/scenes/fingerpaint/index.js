import { FingerPaintScene } from './FingerPaintScene';
import { FingerPaintTileArt } from './FingerPaintTileArt';
import { simulation } from './simulation.worklet';
import { sounds } from './sounds';

export const fingerpaint = {
  Scene: FingerPaintScene,
  TileArt: FingerPaintTileArt,
  simulation,
  sounds,
};
