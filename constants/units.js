/** The unit of each numeric element property. Electronegativity has none. */
export const PROPERTY_UNITS = {
  density: 'g/cm³',
  meltK: 'K',
  boilK: 'K',
  sublimationK: 'K',
  ionizationEnergy: 'kJ/mol',
  electronAffinity: 'kJ/mol',
  atomicRadius: 'pm',
  covalentRadius: 'pm',
  specificHeat: 'J/(g·K)',
  thermalConductivity: 'W/(m·K)',
  crustAbundance: 'mg/kg',
};

export const ZERO_CELSIUS_K = 273.15;
export const ROOM_TEMPERATURE_K = 298.15;
