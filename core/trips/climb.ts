const MIN_CLIMB_M = 3;
const SUSTAINED_SLOPE_M = 2 * MIN_CLIMB_M;

export interface ClimbState {
  gainM: number;
  /** The last accepted altitude. */
  levelM: number;
  /** The height change since the direction last reversed; negative downhill. */
  slopeHeightM: number;
}

/**
 * Accepts altM when it is more than MIN_CLIMB_M from the last accepted level.
 * A sustained slope is followed to its end, so that a summit loses no remainder.
 */
export const advanceClimb = (state: ClimbState, altM: number): ClimbState => {
  const changeM = altM - state.levelM;
  const isSameDirection = changeM * state.slopeHeightM > 0;
  const isSustained =
    isSameDirection && Math.abs(state.slopeHeightM) > SUSTAINED_SLOPE_M;
  if (Math.abs(changeM) <= MIN_CLIMB_M && !isSustained) {
    return state;
  }
  return {
    gainM: state.gainM + Math.max(0, changeM),
    levelM: altM,
    slopeHeightM: changeM + (isSameDirection ? state.slopeHeightM : 0),
  };
};
