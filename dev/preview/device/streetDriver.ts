import type { FeatureCollection } from 'geojson';

import type { Coordinate } from '@/types/api.gen';
import { calculateDistanceM, interpolateCoordinate } from '@/utils/geo';

const TURN_PROBABILITY = 0.2;

interface StreetVertex extends Coordinate {
  neighbors: StreetVertex[];
}

function buildStreetGraph(streets: FeatureCollection): StreetVertex[] {
  const vertices = new Map<string, StreetVertex>();
  for (const { geometry } of streets.features) {
    if (geometry.type !== 'LineString') continue;
    let previous: StreetVertex | undefined;
    for (const [lon, lat] of geometry.coordinates) {
      const vertex = vertices.get(`${lat},${lon}`) ?? { lat, lon, neighbors: [] };
      vertices.set(`${lat},${lon}`, vertex);
      if (previous) vertex.neighbors.push(previous);
      previous?.neighbors.push(vertex);
      previous = vertex;
    }
  }
  return [...vertices.values()];
}

function sortByDistance(vertices: StreetVertex[], origin: Coordinate): StreetVertex[] {
  return [...vertices].sort((a, b) => calculateDistanceM(origin, a) - calculateDistanceM(origin, b));
}

/** Mostly continues straight ahead, and reverses only at a dead end. */
function selectNextVertex(current: StreetVertex, previous: StreetVertex): StreetVertex {
  const candidates = sortByDistance(current.neighbors, previous).filter((vertex) => vertex !== previous);
  const index = Math.random() < TURN_PROBABILITY ? Math.floor(Math.random() * candidates.length) : -1;
  return candidates.at(index) ?? previous;
}

/** Returns a function that drives `distanceM` further along `streets`, starting at the vertex nearest to `start`. */
export function createStreetDriver(streets: FeatureCollection, start: Coordinate): (distanceM: number) => Coordinate {
  let [from] = sortByDistance(buildStreetGraph(streets), start);
  let [to] = from.neighbors;
  let progressM = 0;

  return (distanceM) => {
    progressM += distanceM;
    while (progressM >= calculateDistanceM(from, to)) {
      progressM -= calculateDistanceM(from, to);
      [from, to] = [to, selectNextVertex(to, from)];
    }
    return interpolateCoordinate(from, to, progressM / calculateDistanceM(from, to));
  };
}
