import { QuizScreen } from '../../screens/Quiz/QuizScreen';
import { QuizListScreen } from '../../screens/QuizList/QuizListScreen';
import { QuizQuestionsScreen } from '../../screens/QuizQuestions/QuizQuestionsScreen';
import { QuizResultScreen } from '../../screens/QuizResult/QuizResultScreen';
import { QuizSolutionScreen } from '../../screens/QuizSolution/QuizSolutionScreen';

export const quizRoutes = [
  { name: 'QuizList', component: QuizListScreen, titleKey: 'quiz.listTitle' },
  { name: 'Quiz', component: QuizScreen, titleKey: 'quiz.title' },
  { name: 'QuizQuestions', component: QuizQuestionsScreen, titleKey: 'quiz.title' },
  { name: 'QuizResult', component: QuizResultScreen, titleKey: 'questionnaire.resultTitle' },
  { name: 'QuizSolution', component: QuizSolutionScreen, titleKey: 'quiz.solution.title' },
];
