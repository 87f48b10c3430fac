import dataset from '../../assets/dataset.json';

let elementsBySymbol;

/** Returns all 118 elements in order of atomic number. docs/data.md describes their fields. */
export function getElements() {
  return dataset.elements;
}

/** Returns the element with atomic number `z`, or undefined when there is none. */
export function getElement(z) {
  return dataset.elements[z - 1];
}

/** Returns the element with `symbol` in its exact case ("Co", not "CO"), or undefined. */
export function getElementBySymbol(symbol) {
  elementsBySymbol ??= new Map(dataset.elements.map((element) => [element.symbol, element]));
  return elementsBySymbol.get(symbol);
}
