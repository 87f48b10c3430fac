const LIST_SEPARATOR = ';';

/** Returns the semicolon-separated items of a field. An empty field is an empty list. */
export function readList(reader, field) {
  return reader.readText(field, { isOptional: true })?.split(LIST_SEPARATOR) ?? [];
}

/** Returns the numbers of a list field. Each must be within `min` to `max` and above the last. */
export function readAscendingNumbers(reader, field, { min, max, isInteger = false }) {
  let previousValue = -Infinity;
  return readList(reader, field).map((text) => {
    const value = Number(text);
    if (text.trim() === '' || Number.isNaN(value)) {
      reader.throwFieldError(field, `"${text}" is not a number`);
    }
    if (isInteger && !Number.isInteger(value)) {
      reader.throwFieldError(field, `${text} is not an integer`);
    }
    if (value < min || value > max) {
      reader.throwFieldError(field, `${text} is outside ${min} to ${max}`);
    }
    if (value <= previousValue) {
      reader.throwFieldError(field, `${text} is not greater than ${previousValue}`);
    }
    previousValue = value;
    return value;
  });
}
