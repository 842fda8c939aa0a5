import { AnimalsScene } from './AnimalsScene';
import { AnimalsTileArt } from './AnimalsTileArt';
import { simulation } from './simulation.worklet';
import { sounds } from './sounds';

export const animals = { Scene: AnimalsScene, TileArt: AnimalsTileArt, simulation, sounds };
