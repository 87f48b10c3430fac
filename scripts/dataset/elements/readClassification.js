import { BLOCKS, CATEGORIES } from '../../../constants/categories';

const PERIOD_RANGE = { min: 1, max: 7, isInteger: true };
const GRID_ROW_RANGE = { min: 1, max: 9, isInteger: true };
const COLUMN_RANGE = { min: 1, max: 18, isInteger: true };

/** Reads a row of classification.csv. */
export function readClassification(reader) {
  return {
    category: reader.readEnum('category', CATEGORIES),
    isCategoryPredicted: reader.readBoolean('isCategoryPredicted'),
    block: reader.readEnum('block', BLOCKS),
    period: reader.readNumber('period', PERIOD_RANGE),
    group: reader.readNumber('group', { ...COLUMN_RANGE, isOptional: true }),
    gridRow: reader.readNumber('gridRow', GRID_ROW_RANGE),
    gridCol: reader.readNumber('gridCol', COLUMN_RANGE),
  };
}
