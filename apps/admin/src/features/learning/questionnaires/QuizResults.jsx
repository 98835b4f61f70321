import { Typography } from '@mui/material';
import { colors, tones } from '../../../theme';
import { AnswerChart } from './AnswerChart';
import { formatShare } from './formatShare';
import { ResultsPage } from './ResultsPage';

function listFigures({ attemptCount, passedCount, averageScorePct }, { passMark }) {
  return [
    { label: 'Pass mark', value: `${passMark}%` },
    { label: 'Attempts, without practice', value: attemptCount.toLocaleString('en-GB') },
    { label: 'Pass rate', value: attemptCount > 0 ? formatShare(passedCount, attemptCount) : '–' },
    { label: 'Average score', value: attemptCount > 0 ? `${averageScorePct}%` : '–' },
  ];
}

function renderAnswers({ answerCounts, correctIndex }, attemptCount) {
  const { label, count } = answerCounts[correctIndex];

  return (
    <>
      <Typography color="text.secondary">
        {formatShare(count, attemptCount)} answered correctly
      </Typography>
      <AnswerChart
        answerCounts={answerCounts.with(correctIndex, { label: `✓ ${label}`, count })}
        totalCount={attemptCount}
        getBarColor={(index) => (index === correctIndex ? tones.success.color : colors.muted)}
      />
    </>
  );
}

export function QuizResults() {
  return <ResultsPage resource="quizzes" listFigures={listFigures} renderAnswers={renderAnswers} />;
}
