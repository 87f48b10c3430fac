import { parseHexColor } from './contrast';

function formatHexColor(channels) {
  const digits = channels.map((channel) => Math.round(channel).toString(16).padStart(2, '0'));
  return `#${digits.join('').toUpperCase()}`;
}

/** Returns the #RRGGBB colour at `fraction` (0 to 1) along the equally spaced `colorStops`. */
export function interpolateColor(colorStops, fraction) {
  const position = fraction * (colorStops.length - 1);
  const lowerChannels = parseHexColor(colorStops[Math.floor(position)]);
  const upperChannels = parseHexColor(colorStops[Math.ceil(position)]);
  const upperWeight = position % 1;
  return formatHexColor(
    lowerChannels.map((lower, index) => lower + (upperChannels[index] - lower) * upperWeight),
  );
}
