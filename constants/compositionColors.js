/** Colours of a formula's elements, in order of appearance. Each reaches 3:1 on a card. */
export const COMPOSITION_COLORS = {
  light: ['#3B86DB', '#BD8A00', '#E0604F', '#249E73', '#8F62DB', '#D65C9F', '#1596A8', '#8F7A69'],
  dark: ['#6FB0F7', '#EBC24E', '#FA8B7D', '#55CC9F', '#B898FA', '#F092C6', '#55C8D8', '#C2AC9B'],
};
