import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { getElement } from '../../../utils/dataset/elements';
import { getCurrentAnswer } from '../../../utils/quiz/runSteps';
import { ScreenScrollView } from '../../components/Screen';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTranslation } from '../../hooks/useTranslation';
import { useWindowClass } from '../../hooks/useWindowClass';
import { ChoiceAnswers } from './ChoiceAnswers';
import { QuestionCard } from './QuestionCard';
import { RunProgress } from './RunProgress';
import { TypedAnswer } from './TypedAnswer';

// Heights in points, at the default text size, of what shares the viewport with the question card.
const PROGRESS_HEIGHT = 64;
const CHOICES_HEIGHT = 308;
const FIELD_HEIGHT = 60;
// The fraction of those heights that grows with the text size; the rest is padding.
const TEXT_HEIGHT_RATIO = 0.25;

/** The current question of `run`. Calls `onAnswer(response)`, and `onNext()` after the feedback. */
export function QuestionView({ run, onAnswer, onNext }) {
  const { t } = useTranslation();
  const { isWide } = useWindowClass();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  // The viewport ends at the keyboard, so the card shrinks to stay in view above the field.
  const [viewportSize, handleLayout] = useLayoutSize();
  const scrollRef = useRef(null);
  const { questionIndex, questions } = run;
  const { z, choices } = questions[questionIndex];
  const answer = getCurrentAnswer(run);

  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [questionIndex]);

  const controlsHeight = choices ? CHOICES_HEIGHT : FIELD_HEIGHT;
  const reservedHeight = PROGRESS_HEIGHT + (isWide ? 0 : controlsHeight);
  const heightScale = 1 + TEXT_HEIGHT_RATIO * Math.max(0, fontScale - 1);
  const cardHeight = (viewportSize?.height ?? windowHeight) - reservedHeight * heightScale;
  const isLastQuestion = questionIndex === questions.length - 1;
  const nextTitle = t(isLastQuestion ? 'quiz.finish' : 'quiz.next');
  const answerProps = { answer, nextTitle, onAnswer, onNext };

  return (
    <ScreenScrollView
      ref={scrollRef}
      onLayout={handleLayout}
      contentContainerStyle={styles.content}
    >
      <View style={[styles.layout, isWide && styles.wideLayout]}>
        <View style={[styles.question, isWide && styles.column]}>
          <RunProgress run={run} />
          <QuestionCard element={getElement(z)} answer={answer} availableHeight={cardHeight} />
        </View>
        <View style={isWide && [styles.column, styles.wideControls]}>
          {choices ? (
            <ChoiceAnswers choices={choices} {...answerProps} />
          ) : (
            <TypedAnswer {...answerProps} />
          )}
        </View>
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  layout: { flexGrow: 1, gap: SPACING.md },
  wideLayout: { flexDirection: 'row', gap: SPACING.lg },
  question: { flexGrow: 1, gap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  wideControls: { justifyContent: 'center' },
});
