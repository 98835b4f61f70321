import { SurveyScreen } from '../../screens/Survey/SurveyScreen';
import { SurveyListScreen } from '../../screens/SurveyList/SurveyListScreen';
import { SurveyQuestionsScreen } from '../../screens/SurveyQuestions/SurveyQuestionsScreen';
import { SurveyResultScreen } from '../../screens/SurveyResult/SurveyResultScreen';

export const surveyRoutes = [
  { name: 'SurveyList', component: SurveyListScreen, titleKey: 'survey.listTitle' },
  { name: 'Survey', component: SurveyScreen, titleKey: 'survey.title' },
  { name: 'SurveyQuestions', component: SurveyQuestionsScreen, titleKey: 'survey.title' },
  { name: 'SurveyResult', component: SurveyResultScreen, titleKey: 'questionnaire.resultTitle' },
];
