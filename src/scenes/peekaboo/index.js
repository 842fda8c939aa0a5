import { PeekabooScene } from './PeekabooScene';
import { PeekabooTileArt } from './PeekabooTileArt';
import { simulation } from './simulation.worklet';
import { sounds } from './sounds';

export const peekaboo = { Scene: PeekabooScene, TileArt: PeekabooTileArt, simulation, sounds };
