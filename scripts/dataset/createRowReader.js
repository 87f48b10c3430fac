const DECIMAL_PATTERN = /^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i;

/** Returns the error for one invalid field. `rowName` identifies the row, such as "z=26". */
export function createTableError(fileName, rowName, field, problem) {
  return new Error(`${fileName}, row ${rowName}, field ${field}: ${problem}`);
}

/**
 * Returns typed accessors for one CSV row. Each throws an error that names the file, the row and
 * the field. With `isOptional`, an empty field reads as null.
 */
export function createRowReader(fileName, rowName, row) {
  function throwFieldError(field, problem) {
    throw createTableError(fileName, rowName, field, problem);
  }

  function readText(field, { isOptional = false } = {}) {
    if (row[field] === undefined) throwFieldError(field, 'the column is missing');
    if (row[field] !== '') return row[field];
    if (!isOptional) throwFieldError(field, 'the value is missing');
    return null;
  }

  function readNumber(field, { min, max, isInteger = false, isOptional }) {
    const text = readText(field, { isOptional });
    if (text === null) return null;
    if (!DECIMAL_PATTERN.test(text)) throwFieldError(field, `"${text}" is not a number`);
    const value = Number(text);
    if (isInteger && !Number.isInteger(value)) throwFieldError(field, `${text} is not an integer`);
    if (value < min || value > max) throwFieldError(field, `${text} is outside ${min} to ${max}`);
    return value;
  }

  function readEnum(field, allowedValues, { isOptional } = {}) {
    const text = readText(field, { isOptional });
    if (text !== null && !allowedValues.includes(text)) {
      throwFieldError(field, `"${text}" is not one of ${allowedValues.join(', ')}`);
    }
    return text;
  }

  function readBoolean(field) {
    return readEnum(field, ['true', 'false']) === 'true';
  }

  return { readText, readNumber, readEnum, readBoolean, throwFieldError };
}
