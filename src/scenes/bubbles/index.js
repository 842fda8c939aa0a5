import { BubblesScene } from './BubblesScene';
import { BubblesTileArt } from './BubblesTileArt';
import { simulation } from './simulation.worklet';
import { sounds } from './sounds';

export const bubbles = { Scene: BubblesScene, TileArt: BubblesTileArt, simulation, sounds };
