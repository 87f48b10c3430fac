/** The cell colours of the nuclide chart, by theme and decay mode. `text` is 4.5:1 on `fill`. */
export const DECAY_COLORS = {
  light: {
    stable: { fill: '#151823', text: '#FFFFFF' },
    betaMinus: { fill: '#54A4EE', text: '#071A2E' },
    betaPlus: { fill: '#F2786B', text: '#2E0A06' },
    alpha: { fill: '#EDB926', text: '#2A1F00' },
    fission: { fill: '#2FB380', text: '#022014' },
    other: { fill: '#B088F0', text: '#1D0B3B' },
  },
  dark: {
    stable: { fill: '#F2F3F7', text: '#0C0E15' },
    betaMinus: { fill: '#54A4EE', text: '#071A2E' },
    betaPlus: { fill: '#F2786B', text: '#2E0A06' },
    alpha: { fill: '#F2C744', text: '#2A1F00' },
    fission: { fill: '#41C08F', text: '#022014' },
    other: { fill: '#B58FF2', text: '#1D0B3B' },
  },
};
