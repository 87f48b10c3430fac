/**
 * The tools hub, in order. A tool's id is its key in ROUTES and under `tools` in the translations.
 */
export const TOOL_SECTIONS = [
  { id: 'practise', toolIds: ['quizSetup', 'molarMass'] },
  { id: 'explore', toolIds: ['heatmap', 'nuclideChart', 'spectra', 'solubility', 'reactivity'] },
  { id: 'more', toolIds: ['balancer', 'compare', 'statesOfMatter', 'timeline'] },
];
