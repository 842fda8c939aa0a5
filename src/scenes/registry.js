import { bubbles } from './bubbles';

/** Maps a play screen's key to its `{ Scene, TileArt, simulation, sounds }`. */
export const SCENES = {
  bubbles,
};
