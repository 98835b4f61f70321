import { AppText } from '../../components/ui/AppText/AppText';
import { QueryScreen } from '../../components/ui/Screen/QueryScreen';
import { useQuizSolution } from '../../hooks/useQuizzes';
import { SolvedQuestion } from './components/SolvedQuestion';

export function QuizSolutionScreen({ route }) {
  const query = useQuizSolution(route.params.quizId);

  return (
    <QueryScreen query={query}>
      {({ title, questions, lastAnswers }) => (
        <>
          <AppText variant="section" role="heading">
            {title}
          </AppText>
          {questions.map((question, index) => (
            <SolvedQuestion
              key={index}
              number={index + 1}
              question={question}
              answer={lastAnswers[index]}
            />
          ))}
        </>
      )}
    </QueryScreen>
  );
}
