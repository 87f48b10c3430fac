const NUCLEUS_RADIUS_RATIO = 0.16;
const MIN_NUCLEUS_RADIUS = 20;
const MAX_ELECTRON_RADIUS = 5.5;
const ELECTRON_TO_SPACING_RATIO = 0.26;
// Offsets each shell's first electron, so that a static diagram has no row of aligned electrons.
const SHELL_PHASE_RAD = 0.9;

function getElectronPositions(electronCount, radius, phaseRad) {
  return Array.from({ length: electronCount }, (_, index) => {
    const angleRad = phaseRad + (2 * Math.PI * index) / electronCount;
    return { x: radius * Math.cos(angleRad), y: radius * Math.sin(angleRad) };
  });
}

/**
 * Lays out a Bohr diagram of `size` × `size` points for the electron counts in `shells`. Returns
 * `{nucleusRadius, electronRadius, orbits: [{radius, electrons: [{x, y}]}]}`, about the centre.
 */
export function getBohrLayout(shells, size) {
  const outerRadius = size / 2 - MAX_ELECTRON_RADIUS;
  const nucleusRadius = Math.max(MIN_NUCLEUS_RADIUS, outerRadius * NUCLEUS_RADIUS_RATIO);
  const spacing = (outerRadius - nucleusRadius) / shells.length;
  return {
    nucleusRadius,
    electronRadius: Math.min(MAX_ELECTRON_RADIUS, spacing * ELECTRON_TO_SPACING_RATIO),
    orbits: shells.map((electronCount, index) => {
      const radius = nucleusRadius + spacing * (index + 1);
      return {
        radius,
        electrons: getElectronPositions(electronCount, radius, index * SHELL_PHASE_RAD),
      };
    }),
  };
}
