import { DriftScene } from './DriftScene';
import { DriftTileArt } from './DriftTileArt';
import { simulation } from './simulation.worklet';

export const drift = { Scene: DriftScene, TileArt: DriftTileArt, simulation, sounds: {} };
