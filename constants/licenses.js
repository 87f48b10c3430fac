const MIT = 'MIT';
const OFL = 'OFL 1.1';

/** The works in the app or behind its data. A copyright is quoted from the work's licence file. */
export const LICENSE_NOTICES = [
  { name: 'Lantha', license: MIT, copyrights: ['2027 The Lantha maintainers'] },
  { name: 'Inter', license: OFL, copyrights: ['2016-2022 The Inter Project Authors'] },
  { name: 'Noto Sans CJK', license: OFL, copyrights: ['2014-2021 Adobe'] },
  { name: 'Ionicons', license: MIT, copyrights: ['2015-present Ionic'] },
  {
    name: 'React, React Native',
    license: MIT,
    copyrights: ['Meta Platforms, Inc. and affiliates'],
  },
  { name: 'React Native for Web', license: MIT, copyrights: ['Nicolas Gallagher'] },
  { name: 'Expo', license: MIT, copyrights: ['2015-present 650 Industries, Inc. (aka Expo)'] },
  {
    name: 'Expo Vector Icons',
    license: MIT,
    copyrights: ['2015 Joel Arvidsson', '2020 650 Industries'],
  },
  { name: 'React Navigation', license: MIT, copyrights: ['2017 React Navigation Contributors'] },
  { name: 'Gesture Handler, Reanimated', license: MIT, copyrights: ['2016 Software Mansion'] },
  { name: 'React Native Screens', license: MIT, copyrights: ['2018 Software Mansion'] },
  { name: 'React Native Worklets', license: MIT, copyrights: ['2024 nobody'] },
  { name: 'React Native SVG', license: MIT, copyrights: ['[2015-2016] [Horcrux]'] },
  { name: 'Safe Area Context', license: MIT, copyrights: ['2019 Th3rd Wave'] },
  { name: 'Async Storage', license: MIT, copyrights: ['2015-present, Facebook, Inc.'] },
  { name: 'Zustand', license: MIT, copyrights: ['2019 Paul Henschel'] },
  { name: 'i18n-js', license: MIT, copyrights: ['2021 Nando Vieira'] },
  { name: 'Fraction.js', license: MIT, copyrights: ['2026 Robert Eisele'] },
  { name: 'mendeleev', license: MIT, copyrights: ['2015 Lukasz Mentel'] },
  { name: 'pgf-PeriodicTable, pgf-spectra', license: 'LPPL 1.3', copyrights: ['Hugo Gomes'] },
  { name: 'pynucastro', license: 'BSD-3-Clause', copyrights: ['2026, pynucastro developers'] },
  {
    name: 'Blue Obelisk Data Repository',
    license: MIT,
    copyrights: ['2006-2010 The Blue Obelisk Project'],
  },
];
