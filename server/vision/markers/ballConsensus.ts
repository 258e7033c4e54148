import type {BallModel} from '@tailspan/core/markers/markerModels';
import {sampleColor} from '../media/rgbImage';
import type {Point, RgbImage} from '../types';
import type {Circle} from './ballCandidates';
import {getColorContrast, isSurfaceBoundary} from './ballColor';
import {type Ellipse, getPolarPoint, listAngles} from './ellipse';

const RAY_COUNT = 60;
const MAX_EDGES_PER_RAY = 3;

// Distances are in steps of a thirtieth of the candidate's radius.
const STEPS_PER_RADIUS = 30;
const FIRST_STEP = 14;
const LAST_STEP = 58;
const MIN_RADIUS_STEPS = 23;
const MAX_CENTRE_SHIFT_STEPS = 10;

/** Wider than a tennis ball's seam, so that a seam shows no difference between its two sides. */
const WIDE_REACH_STEPS = 3;

const MIN_EDGE_STRENGTH = 0.05;

interface WeightedPoint extends Point {
  weight: number;
}

/** Returns the points of one ray at which the ball may end, in steps from the candidate's centre. */
const findRayEdges = (
  image: RgbImage,
  model: BallModel,
  {centre, radius}: Circle,
  angle: number,
): WeightedPoint[] => {
  const colors = Array.from({length: LAST_STEP - FIRST_STEP}, (_, index) =>
    sampleColor(
      image,
      getPolarPoint(
        centre,
        angle,
        ((FIRST_STEP + index) * radius) / STEPS_PER_RADIUS,
      ),
    ),
  );
  const strengths = colors.map((_, index) => {
    const inner = index - WIDE_REACH_STEPS;
    const outer = index + WIDE_REACH_STEPS;
    if (
      inner < 0 ||
      outer >= colors.length ||
      !isSurfaceBoundary(model, colors[inner], colors[outer])
    ) {
      return 0;
    }
    return Math.min(
      getColorContrast(colors[index - 1], colors[index + 1]),
      getColorContrast(colors[inner], colors[outer]),
    );
  });
  const strongest = Math.max(...strengths);
  return strengths
    .flatMap((strength, index) =>
      strength >= MIN_EDGE_STRENGTH &&
      strength > strengths[index - 1] &&
      strength >= strengths[index + 1]
        ? {
            // voteForRadius reads a literal faster than an object built by spreading.
            x: (FIRST_STEP + index) * Math.cos(angle),
            y: (FIRST_STEP + index) * Math.sin(angle),
            weight: Math.sqrt(strength / strongest),
          }
        : [],
    )
    .sort((left, right) => right.weight - left.weight)
    .slice(0, MAX_EDGES_PER_RAY);
};

/** Returns the radius that the most edges vote for, given a centre and a stretch. */
const voteForRadius = (
  edges: WeightedPoint[],
  centre: Point,
  stretch: Point,
  votes: Float64Array,
) => {
  votes.fill(0);
  for (const edge of edges) {
    const x = edge.x - centre.x;
    const y = edge.y - centre.y;
    const radius = Math.sqrt(
      x * x * (1 - stretch.x) + y * y * (1 + stretch.x) - 2 * x * y * stretch.y,
    );
    votes[Math.round(radius)] += edge.weight;
  }
  const best = {radius: STEPS_PER_RADIUS, score: 0};
  for (let radius = MIN_RADIUS_STEPS; radius < LAST_STEP; radius++) {
    const score = votes[radius] + 0.6 * (votes[radius - 1] + votes[radius + 1]);
    if (score > best.score) {
      best.radius = radius;
      best.score = score;
    }
  }
  return best;
};

/**
 * Finds the ellipse near a candidate that the most edges lie on (a Hough transform).
 * Fingers, seams, logos and the line between light and shade get fewer votes.
 */
export const findConsensusEllipse = (
  image: RgbImage,
  model: BallModel,
  candidate: Circle,
  stretches: Point[],
): {ellipse: Ellipse; support: number} => {
  const edges = listAngles(RAY_COUNT).flatMap(angle =>
    findRayEdges(image, model, candidate, angle),
  );
  const stepPx = candidate.radius / STEPS_PER_RADIUS;
  const votes = new Float64Array(2 * LAST_STEP);
  let best = {ellipse: {...candidate, stretch: stretches[0]}, support: 0};
  for (const stretch of stretches) {
    for (let y = -MAX_CENTRE_SHIFT_STEPS; y <= MAX_CENTRE_SHIFT_STEPS; y++) {
      for (let x = -MAX_CENTRE_SHIFT_STEPS; x <= MAX_CENTRE_SHIFT_STEPS; x++) {
        const {radius, score} = voteForRadius(edges, {x, y}, stretch, votes);
        if (score / RAY_COUNT > best.support) {
          const centre = {
            x: candidate.centre.x + x * stepPx,
            y: candidate.centre.y + y * stepPx,
          };
          best = {
            ellipse: {centre, radius: radius * stepPx, stretch},
            support: score / RAY_COUNT,
          };
        }
      }
    }
  }
  return best;
};
