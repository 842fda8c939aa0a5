import { ShapesScene } from './ShapesScene';
import { ShapesTileArt } from './ShapesTileArt';
import { simulation } from './simulation.worklet';
import { sounds } from './sounds';

export const shapes = { Scene: ShapesScene, TileArt: ShapesTileArt, simulation, sounds };
