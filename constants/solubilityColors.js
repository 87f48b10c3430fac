/** The fill of each solubility class in both themes, and a text colour that reaches 4.5:1 on it. */
export const SOLUBILITY_COLORS = {
  light: {
    soluble: { fill: '#B4E8EE', text: '#00363B' },
    slight: { fill: '#F8E27E', text: '#2E2600' },
    insoluble: { fill: '#FFA9A5', text: '#411717' },
    reacts: { fill: '#D1B9FE', text: '#2C1D43' },
  },
  dark: {
    soluble: { fill: '#06474F', text: '#C4F1F6' },
    slight: { fill: '#6E5C00', text: '#FFF4C7' },
    insoluble: { fill: '#873231', text: '#FFE8E7' },
    reacts: { fill: '#563A85', text: '#F1EBFF' },
  },
};
