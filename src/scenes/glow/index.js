import { GlowScene } from './GlowScene';
import { GlowTileArt } from './GlowTileArt';
import { simulation } from './simulation.worklet';
import { sounds } from './sounds';

export const glow = { Scene: GlowScene, TileArt: GlowTileArt, simulation, sounds };
