import { BalloonsScene } from './BalloonsScene';
import { BalloonsTileArt } from './BalloonsTileArt';
import { simulation } from './simulation.worklet';
import { sounds } from './sounds';

export const balloons = { Scene: BalloonsScene, TileArt: BalloonsTileArt, simulation, sounds };
