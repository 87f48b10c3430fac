import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

const createCaret = (index) => ({ start: index, end: index });

// A null `selection` is the end of the text, until the field reports its own.
// The field's selection is controlled only right after an insertion, or it would lag the typing.
const INITIAL_STATE = { text: '', outcome: null, selection: null, isSelectionForced: false };

/**
 * The state of a FormulaForm. `outcome` is `evaluate(text)` after `submit(text)`, and null from the
 * next edit on, so that it always belongs to `text`.
 */
export function useFormulaForm(evaluate) {
  const [state, setState] = useState(INITIAL_STATE);

  function changeText(text) {
    setState((previous) => ({ ...previous, text, outcome: null, isSelectionForced: false }));
  }

  function changeSelection(selection) {
    setState((previous) => ({ ...previous, selection, isSelectionForced: false }));
  }

  function insertText(insertion) {
    setState(({ text, selection }) => {
      const { start, end } = selection ?? createCaret(text.length);
      // A selection that was dragged backwards can have `start` after `end`.
      const textToCaret = text.slice(0, Math.min(start, end)) + insertion;
      return {
        text: textToCaret + text.slice(Math.max(start, end)),
        outcome: null,
        selection: createCaret(textToCaret.length),
        isSelectionForced: true,
      };
    });
  }

  const submit = useCallback(
    (text) => {
      const outcome = evaluate(text);
      setState((previous) => ({
        text,
        outcome,
        selection: text === previous.text ? previous.selection : null,
        isSelectionForced: false,
      }));
      // After an error the keyboard stays open for the correction.
      if (outcome.ok) Keyboard.dismiss();
      return outcome;
    },
    [evaluate],
  );

  const { text, outcome } = state;
  const forcedSelection = state.isSelectionForced ? state.selection : undefined;
  return { text, outcome, forcedSelection, changeText, changeSelection, insertText, submit };
}
