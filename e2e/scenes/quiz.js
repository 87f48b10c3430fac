import {
  finishRun,
  getCorrectName,
  pressChoice,
  pressQuizButton,
  startQuiz,
  startReview,
} from '../support/quizSteps';

// A browser shows no keyboard, so a scene removes the share of the height that one would cover.
const KEYBOARD_HEIGHT_RATIO = 0.45;

const getNameField = (app) => app.getControl('textbox', app.t('quiz.nameField'));

export const SCENES = [
  { name: 'quiz-setup-empty', show: (app) => app.openTool('quizSetup') },
  { name: 'quiz-setup', scenario: 'Sample records', show: (app) => app.openTool('quizSetup') },
  { name: 'quiz-question', show: (app) => startQuiz(app, 'easy') },
  {
    name: 'quiz-correct',
    async show(app) {
      await startQuiz(app, 'medium');
      await pressChoice(app, true);
    },
  },
  {
    name: 'quiz-wrong',
    async show(app) {
      await startQuiz(app, 'medium');
      await pressChoice(app, true);
      await pressQuizButton(app, 'quiz.next');
      await pressChoice(app, false);
    },
  },
  {
    name: 'quiz-typed',
    async show(app) {
      await startQuiz(app, 'hard');
      await getNameField(app).fill(await getCorrectName(app));
    },
  },
  {
    name: 'quiz-typed-wrong-above-keyboard',
    async show(app) {
      await startQuiz(app, 'hard');
      const { width, height } = app.page.viewportSize();
      await app.page.setViewportSize({
        width,
        height: Math.round(height * (1 - KEYBOARD_HEIGHT_RATIO)),
      });
      await getNameField(app).fill('Kryptonite');
      await pressQuizButton(app, 'quiz.check');
    },
  },
  {
    name: 'quiz-abandon',
    async show(app) {
      await startQuiz(app, 'easy');
      await app.pressButton(app.t('common.back'));
    },
  },
  {
    name: 'quiz-summary',
    async show(app) {
      await startQuiz(app, 'medium');
      await finishRun(app, { missCount: 3 });
    },
  },
  {
    name: 'quiz-summary-perfect',
    async show(app) {
      await startQuiz(app, 'medium');
      await finishRun(app);
    },
  },
  { name: 'quiz-review-empty', show: startReview },
  {
    name: 'quiz-review-wrong',
    scenario: 'Sample records',
    async show(app) {
      await startReview(app);
      await pressChoice(app, false);
    },
  },
  {
    name: 'quiz-review-finished',
    scenario: 'Sample records',
    async show(app) {
      await startReview(app);
      await finishRun(app, { questionCount: 3 });
    },
  },
  {
    name: 'quiz-review-round-finished',
    scenario: 'Many quiz attempts',
    async show(app) {
      await startReview(app);
      await finishRun(app);
    },
  },
];
