/** Why an element's melting and boiling points are absent or need a qualifier. */
export const PHASE_NOTES = ['sublimes', 'noSolidAtOneAtmosphere', 'whitePhosphorus'];
