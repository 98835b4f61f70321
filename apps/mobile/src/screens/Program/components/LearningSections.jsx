import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CertificationRow } from '../../../components/learning/CertificationRow/CertificationRow';
import { EventRow } from '../../../components/learning/EventRow/EventRow';
import { Button } from '../../../components/ui/Button/Button';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { Pill } from '../../../components/ui/Pill/Pill';
import { ProgramSection } from './ProgramSection';

function PointsPill({ points }) {
  const { t } = useTranslation();
  return points > 0 && <Pill tone="success" label={`+${t('common.points', { count: points })}`} />;
}

function QuestionnaireRow({ questionnaire, icon, onPress }) {
  const { t } = useTranslation();
  const { title, questionCount, points } = questionnaire;

  return (
    <ListGroup>
      <ListRow
        icon={icon}
        title={title}
        subtitle={t('questionnaire.questionCount', { count: questionCount })}
        onPress={onPress}
      >
        <PointsPill points={points} />
      </ListRow>
    </ListGroup>
  );
}

export function LearningSections({ overview = {} }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nextQuiz, nextSurvey, nextEvent, certifications } = overview;

  return (
    <>
      <ProgramSection routeName="QuizList" isEmpty={nextQuiz === null}>
        {nextQuiz && (
          <QuestionnaireRow
            questionnaire={nextQuiz}
            icon="bulb-outline"
            onPress={() => navigation.navigate('Quiz', { quizId: nextQuiz.id })}
          />
        )}
      </ProgramSection>
      <ProgramSection routeName="SurveyList" isEmpty={nextSurvey === null}>
        {nextSurvey && (
          <QuestionnaireRow
            questionnaire={nextSurvey}
            icon="chatbox-ellipses-outline"
            onPress={() => navigation.navigate('Survey', { surveyId: nextSurvey.id })}
          />
        )}
      </ProgramSection>
      <ProgramSection routeName="EventList" isEmpty={nextEvent === null}>
        {nextEvent && (
          <ListGroup>
            <EventRow
              title={nextEvent.title}
              schedule={nextEvent}
              pills={<PointsPill points={nextEvent.points} />}
              onPress={() => navigation.navigate('EventDetail', { eventId: nextEvent.id })}
            />
          </ListGroup>
        )}
      </ProgramSection>
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={t('program.entries.BookingList.title')}
        onPress={() => navigation.navigate('BookingList')}
      />
      <ProgramSection routeName="CertificationList" isEmpty={certifications?.length === 0}>
        {certifications && (
          <ListGroup>
            {certifications.map((certification) => (
              <CertificationRow key={certification.productLineId} certification={certification} />
            ))}
          </ListGroup>
        )}
      </ProgramSection>
    </>
  );
}
