/** Writes a charge as "2-" or "+", and no charge as "". */
export function formatCharge(charge) {
  if (charge === 0) return '';
  const magnitude = Math.abs(charge);
  return `${magnitude === 1 ? '' : magnitude}${charge > 0 ? '+' : '-'}`;
}

/** Writes a state as "(aq)", and no state as "". */
export function formatState(state) {
  return state ? `(${state})` : '';
}
