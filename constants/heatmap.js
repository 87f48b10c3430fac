/** The element fields that the heatmap can show, in the order of its chips. */
export const HEATMAP_PROPERTIES = [
  'electronegativity',
  'ionizationEnergy',
  'atomicRadius',
  'density',
];

/**
 * The colours of the scale at equal intervals, from the minimum (yellow) to the maximum (purple).
 * They are every 15th of the 256 colours of viridis, in reverse order. Viridis is a perceptually
 * uniform colour map by Nathaniel Smith, Stéfan van der Walt and Eric Firing (CC0).
 */
export const HEATMAP_COLOR_STOPS = [
  '#FDE725',
  '#D8E219',
  '#B0DD2F',
  '#89D548',
  '#65CB5E',
  '#46C06F',
  '#2EB37C',
  '#21A585',
  '#1F978B',
  '#23898E',
  '#297B8E',
  '#2E6D8E',
  '#355E8D',
  '#3D4E8A',
  '#433D84',
  '#472A7A',
  '#481769',
  '#440154',
];
