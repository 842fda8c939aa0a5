import { PianoScene } from './PianoScene';
import { PianoTileArt } from './PianoTileArt';
import { simulation } from './simulation.worklet';
import { sounds } from './sounds';

export const piano = { Scene: PianoScene, TileArt: PianoTileArt, simulation, sounds };
