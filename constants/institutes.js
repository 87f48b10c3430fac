/** The official name of each institute that is abbreviated among the discoverers. */
export const INSTITUTE_NAMES = {
  ANL: 'Argonne National Laboratory',
  GSI: 'GSI Helmholtzzentrum für Schwerionenforschung, Darmstadt',
  JINR: 'Joint Institute for Nuclear Research, Dubna',
  LANL: 'Los Alamos National Laboratory',
  LBNL: 'Lawrence Berkeley National Laboratory',
  LLNL: 'Lawrence Livermore National Laboratory',
  ORNL: 'Oak Ridge National Laboratory',
  RIKEN: 'RIKEN Nishina Center, Wakō',
};
