import {getMovedPath} from './paths';

/** Returns `locations`, which are objects with a `path` that can be null, after the file or directory `move`. */
export const moveLocations = (locations, move) =>
  locations.map(location =>
    location.path
      ? {
          ...location,
          path: getMovedPath(location.path, move.previousPath, move.path),
        }
      : location,
  );

/** Like `moveLocations`, for the `frames` of a pause or failure, which can be null. */
export const moveFrames = (holder, move) =>
  holder && {...holder, frames: moveLocations(holder.frames, move)};
