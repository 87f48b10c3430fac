export const TAB_ROUTES = {
  table: 'Table',
  search: 'Search',
  tools: 'Tools',
  favourites: 'Favourites',
  settings: 'Settings',
};

/** The stack's screens. A comment gives the route's params; `?` marks an optional one. */
export const ROUTES = {
  mainTabs: 'MainTabs',
  elementDetail: 'ElementDetail', // { z }
  about: 'About',
  quizSetup: 'QuizSetup',
  quizRun: 'QuizRun', // { level } or { isReview }
  molarMass: 'MolarMass',
  heatmap: 'Heatmap',
  nuclideChart: 'NuclideChart', // { z?, massNumber? }
  spectra: 'Spectra', // { z? }
  solubility: 'Solubility',
  reactivity: 'Reactivity',
  balancer: 'Balancer',
  compare: 'Compare', // { z? }
  statesOfMatter: 'StatesOfMatter',
  timeline: 'Timeline',
};
