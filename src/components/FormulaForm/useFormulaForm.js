import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

const createCaret = (index) => ({ start: index, end: index });

/**
 * The state of a FormulaForm. `outcome` is `evaluate(text)` after `submit(text)`, and null from the
 * next edit on, so that it always belongs to `text`.
 */
export function useFormulaForm(evaluate) {
  const [{ text, outcome }, setContent] = useState({ text: '', outcome: null });
  // Null stands for the end of the text.
  const [selection, setSelection] = useState(null);
  // The field's selection is controlled only after an insertion: otherwise it would lag the typing.
  const [forcedSelection, setForcedSelection] = useState(undefined);

  function changeText(newText) {
    setContent({ text: newText, outcome: null });
    setForcedSelection(undefined);
  }

  function changeSelection(newSelection) {
    setSelection(newSelection);
    setForcedSelection(undefined);
  }

  function insertText(insertion) {
    const { start, end } = selection ?? createCaret(text.length);
    // Android reports a selection that was dragged backwards with `start` after `end`.
    const textToCaret = text.slice(0, Math.min(start, end)) + insertion;
    const caret = createCaret(textToCaret.length);
    setContent({ text: textToCaret + text.slice(Math.max(start, end)), outcome: null });
    setSelection(caret);
    setForcedSelection(caret);
  }

  const submit = useCallback(
    (submittedText) => {
      const newOutcome = evaluate(submittedText);
      setContent({ text: submittedText, outcome: newOutcome });
      // After an error the keyboard and the caret stay, ready for the correction.
      if (newOutcome.ok) {
        setSelection(null);
        setForcedSelection(undefined);
        Keyboard.dismiss();
      }
      return newOutcome;
    },
    [evaluate],
  );

  return { text, outcome, forcedSelection, changeText, changeSelection, insertText, submit };
}
