import { animals } from './animals';
import { balloons } from './balloons';
import { bubbles } from './bubbles';
import { drift } from './drift';
import { fingerpaint } from './fingerpaint';
import { fireworks } from './fireworks';
import { glow } from './glow';
import { peekaboo } from './peekaboo';
import { piano } from './piano';
import { ripple } from './ripple';
import { shapes } from './shapes';

/** Maps a play screen's key to its `{ Scene, TileArt, simulation, sounds }`. */
export const SCENES = {
  bubbles,
  drift,
  ripple,
  peekaboo,
  glow,
  fingerpaint,
  animals,
  piano,
  balloons,
  fireworks,
  shapes,
};
