import { FireworksScene } from './FireworksScene';
import { FireworksTileArt } from './FireworksTileArt';
import { simulation } from './simulation.worklet';
import { sounds } from './sounds';

export const fireworks = { Scene: FireworksScene, TileArt: FireworksTileArt, simulation, sounds };
