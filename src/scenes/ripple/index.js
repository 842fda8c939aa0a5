import { RippleScene } from './RippleScene';
import { RippleTileArt } from './RippleTileArt';
import { simulation } from './simulation.worklet';
import { sounds } from './sounds';

export const ripple = { Scene: RippleScene, TileArt: RippleTileArt, simulation, sounds };
