/**
 * The cell colours of each state of matter, by theme. Liquids are the fewest, so their fill differs
 * most in lightness from the background.
 */
export const STATE_COLORS = {
  light: {
    solid: { fill: '#B9D6FA', text: '#12283F' },
    liquid: { fill: '#08756F', text: '#FFFFFF' },
    gas: { fill: '#FFC670', text: '#3B1E00' },
    unknown: { fill: '#ECEAE4', text: '#565B69' },
  },
  dark: {
    solid: { fill: '#284768', text: '#E3F0FF' },
    liquid: { fill: '#5CE0CB', text: '#00261F' },
    gas: { fill: '#9A4A0B', text: '#FFF3E4' },
    unknown: { fill: '#232734', text: '#A7ADBD' },
  },
};
