import { createContext, useContext } from 'react';

export const SharedPosesContext = createContext(null);

/** The enclosing coordinate system: `{ originX, originY }` in points, and `pointsPerUnit`. */
export const CoordinatesContext = createContext(null);

/** Returns a shared value per sprite of the pool `name`. Each holds a pose, or null if hidden. */
export function useSharedPoses(name) {
  return useContext(SharedPosesContext)[name];
}

export function useCoordinates() {
  return useContext(CoordinatesContext);
}
