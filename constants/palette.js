/**
 * Semantic colours of both themes. Text colours reach 4.5:1 on their surfaces; a category's
 * `strong` colour is for graphics only.
 */
export const PALETTES = {
  light: {
    isDark: false,
    background: '#F7F6F2',
    surface: '#FFFFFF',
    surfaceMuted: '#ECEAE4',
    separator: '#E2E0D9',
    outline: '#7C808C',
    text: '#151823',
    textSecondary: '#565B69',
    accent: '#4338CA',
    accentMuted: '#E7E5FC',
    onAccent: '#FFFFFF',
    success: '#13693C',
    danger: '#B3261E',
    category: {
      alkaliMetal: { fill: '#FFB4B1', text: '#411717', strong: '#BE464A' },
      alkalineEarthMetal: { fill: '#FEC491', text: '#3B1E00', strong: '#A96000' },
      transitionMetal: { fill: '#B0D5FF', text: '#12283F', strong: '#3A77B8' },
      postTransitionMetal: { fill: '#97E3EC', text: '#002D31', strong: '#00848F' },
      metalloid: { fill: '#91DDBC', text: '#002F1F', strong: '#008A63' },
      nonmetal: { fill: '#C6E99C', text: '#1C2C00', strong: '#5B8300' },
      halogen: { fill: '#F8E27E', text: '#2E2600', strong: '#887400' },
      nobleGas: { fill: '#D1B9FE', text: '#2C1D43', strong: '#8459C3' },
      lanthanide: { fill: '#FBC5E2', text: '#381C2C', strong: '#A45584' },
      actinide: { fill: '#D5C3B8', text: '#2E241E', strong: '#886E5D' },
    },
  },
  dark: {
    isDark: true,
    background: '#0C0E15',
    surface: '#171A24',
    surfaceMuted: '#232734',
    separator: '#2A2E3C',
    outline: '#7A8092',
    text: '#F2F3F7',
    textSecondary: '#A7ADBD',
    accent: '#AAB0FF',
    accentMuted: '#282B52',
    onAccent: '#12143A',
    success: '#6FDBA0',
    danger: '#FF9C92',
    category: {
      alkaliMetal: { fill: '#662A2A', text: '#FFE8E7', strong: '#FF9592' },
      alkalineEarthMetal: { fill: '#663803', text: '#FFEAD9', strong: '#F3A357' },
      transitionMetal: { fill: '#284768', text: '#E3F0FF', strong: '#87BCF7' },
      postTransitionMetal: { fill: '#005259', text: '#D4F6FA', strong: '#52CBD8' },
      metalloid: { fill: '#004C35', text: '#D6F8E8', strong: '#5BD1A3' },
      nonmetal: { fill: '#3D5710', text: '#E5F6D2', strong: '#9BC959' },
      halogen: { fill: '#615200', text: '#F9EFC3', strong: '#D5B600' },
      nobleGas: { fill: '#453066', text: '#F1EBFF', strong: '#C4A3FF' },
      lanthanide: { fill: '#643B53', text: '#FFE7F3', strong: '#E79DC6' },
      actinide: { fill: '#473A31', text: '#F5EDE7', strong: '#CAB2A2' },
    },
  },
};

export const SCRIM_COLOR = 'rgba(8, 10, 16, 0.6)';
