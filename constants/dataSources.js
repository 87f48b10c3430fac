import { PROPERTY_UNITS } from './units';

const MENDELEEV = 'mendeleev 1.3.0';
const PGF = 'pgf-PeriodicTable';
const CRC = 'CRC Handbook of Chemistry and Physics';

function describeProperty(id, sources) {
  return { id, titleKeys: [`property.${id}`], unit: PROPERTY_UNITS[id], sources };
}

/**
 * Where each value comes from, as docs/data.md records it. An entry is `{id, titleKeys, unit?,
 * sources}`; the string `about.conditions.<id>` gives its conditions.
 */
export const ELEMENT_SOURCES = [
  describeProperty('atomicMass', ['IUPAC (CIAAW) 2021']),
  {
    id: 'classification',
    titleKeys: ['property.category', 'property.group', 'property.period', 'property.block'],
    sources: [MENDELEEV],
  },
  describeProperty('electronConfig', [MENDELEEV]),
  describeProperty('density', [MENDELEEV, PGF]),
  {
    id: 'phaseTransitions',
    titleKeys: ['property.meltK', 'property.boilK'],
    unit: PROPERTY_UNITS.meltK,
    sources: [MENDELEEV],
  },
  describeProperty('electronegativity', [PGF]),
  describeProperty('ionizationEnergy', [MENDELEEV]),
  describeProperty('electronAffinity', [PGF]),
  describeProperty('atomicRadius', [PGF]),
  describeProperty('covalentRadius', [MENDELEEV]),
  describeProperty('oxidationStates', [MENDELEEV, PGF]),
  describeProperty('specificHeat', [MENDELEEV]),
  describeProperty('thermalConductivity', [PGF]),
  describeProperty('crystalStructure', [PGF]),
  describeProperty('crustAbundance', [MENDELEEV]),
  describeProperty('casNumber', [MENDELEEV]),
  describeProperty('discoveryYear', [MENDELEEV, PGF, 'Blue Obelisk Data Repository', 'PubChem']),
  describeProperty('name', ['Avogadro', 'Kalzium', 'CC-CEDICT']),
];

export const TOOL_SOURCES = [
  {
    id: 'nuclides',
    titleKeys: ['about.topics.nuclides'],
    sources: ['NUBASE2020', 'Kondev et al., Chinese Physics C 45, 030001 (2021)'],
  },
  {
    id: 'spectralLines',
    titleKeys: ['about.topics.spectralLines'],
    unit: 'nm',
    sources: ['NIST Handbook of Basic Atomic Spectroscopic Data', 'pgf-spectra'],
  },
  { id: 'solubility', titleKeys: ['about.topics.solubility'], unit: 'mol/L', sources: [CRC] },
  {
    id: 'reductionPotentials',
    titleKeys: ['about.topics.reductionPotentials'],
    unit: 'V',
    sources: [],
  },
];
