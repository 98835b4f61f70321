import SurveyIcon from '@mui/icons-material/PollOutlined';
import QuizIcon from '@mui/icons-material/QuizOutlined';
import { QuizList, SurveyList } from './QuestionnaireLists';
import { QuizCreate, QuizEdit } from './QuizForms';
import { QuizResults } from './QuizResults';
import { SurveyCreate, SurveyEdit } from './SurveyForms';
import { SurveyResults } from './SurveyResults';

export const resources = [
  {
    name: 'quizzes',
    icon: QuizIcon,
    list: QuizList,
    create: QuizCreate,
    edit: QuizEdit,
    show: QuizResults,
    options: { label: 'Quizzes', menuGroup: 'Publishing', menuIndex: 30, roles: ['editor'] },
  },
  {
    name: 'surveys',
    icon: SurveyIcon,
    list: SurveyList,
    create: SurveyCreate,
    edit: SurveyEdit,
    show: SurveyResults,
    options: { label: 'Surveys', menuGroup: 'Publishing', menuIndex: 31, roles: ['editor'] },
  },
];
