// Gathers points into as many groups as they need (DP-means: k-means that adds centres).

/** Further apart than this, two inks look different side by side. */
const APART = 0.3;

/** A smaller group is where two inks cross. */
const FEWEST = 10;

function distance(a: number[], b: number[]): number {
  let squares = 0;
  for (let axis = 0; axis < a.length; axis++) squares += (a[axis] - b[axis]) ** 2;
  return Math.sqrt(squares);
}

/** A point further than `reach` from every centre becomes one. */
function gather(points: number[][], centres: number[][], reach: number): number[][] {
  const groups = centres.map((): number[] => []);
  points.forEach((point, index) => {
    let [nearest, least] = [centres.length, reach];
    for (let at = 0; at < centres.length; at++) {
      const away = distance(point, centres[at]);
      if (away < least) [nearest, least] = [at, away];
    }
    centres[nearest] ??= point;
    (groups[nearest] ??= []).push(index);
  });
  return groups.filter((group) => group.length > 0).sort((a, b) => b.length - a.length);
}

/** The middles of the groups that are large enough, and not too close to a larger one. */
function centresOf(points: number[][], groups: number[][]): number[][] {
  const centres: number[][] = [];
  for (const group of groups) {
    if (centres.length > 0 && group.length < FEWEST) break;
    const centre = points[0].map(
      (_, axis) => group.reduce((sum, index) => sum + points[index][axis], 0) / group.length,
    );
    if (centres.every((other) => distance(centre, other) > APART)) centres.push(centre);
  }
  return centres;
}

/** Gives the points' indexes by group, the largest group first. */
export function groupAlike(points: number[][]): number[][] {
  return [APART, APART, Infinity].reduce<number[][]>(
    (groups, reach) => gather(points, centresOf(points, groups), reach),
    [],
  );
}
