import { ComparePreview, ReactivityPreview } from './BarPreviews';
import { NuclidePreview, SolubilityPreview, SpectraPreview } from './ChartPreviews';
import { BalancerPreview, MolarMassPreview, QuizPreview } from './SymbolPreviews';
import { HeatmapPreview, StatesPreview, TimelinePreview } from './TablePreviews';

/** The picture on each tool's card, by tool id. */
export const TOOL_PREVIEWS = {
  quizSetup: QuizPreview,
  molarMass: MolarMassPreview,
  heatmap: HeatmapPreview,
  nuclideChart: NuclidePreview,
  spectra: SpectraPreview,
  solubility: SolubilityPreview,
  reactivity: ReactivityPreview,
  balancer: BalancerPreview,
  compare: ComparePreview,
  statesOfMatter: StatesPreview,
  timeline: TimelinePreview,
};
