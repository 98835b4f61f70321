import { Dependencies, Injectable } from '@nestjs/common';
import { XlsxWriter } from '../../infrastructure/spreadsheets/xlsx-writer.js';
import { Database } from '../../infrastructure/database/database.js';
import { formatAnswer, listChoices } from './answers.js';
import { AttemptsRepository } from './attempts.repository.js';
import { AuthoringService } from './authoring.service.js';

const COMMON_COLUMNS = {
  at: { header: 'Time', type: 'timestamp' },
  userName: 'Name',
  companyName: 'Company',
  pointsAwarded: 'Points',
};
const EXPORT_COLUMNS = {
  quiz: { ...COMMON_COLUMNS, scorePct: 'Score (%)', passed: 'Passed', isPractice: 'Practice' },
  survey: COMMON_COLUMNS,
};

/** Returns `{question0, question1, …}`, with the values of `getValue(question, index)`. */
function mapQuestionsToCells(questions, getValue) {
  return Object.fromEntries(
    questions.map((question, index) => [`question${index}`, getValue(question, index)]),
  );
}

@Injectable()
@Dependencies(Database, XlsxWriter, AuthoringService, AttemptsRepository)
export class ResultsService {
  constructor(database, xlsxWriter, authoringService, attemptsRepository) {
    this.database = database;
    this.xlsxWriter = xlsxWriter;
    this.authoringService = authoringService;
    this.attemptsRepository = attemptsRepository;
  }

  async getResults(kind, questionnaireId) {
    const { questions } = await this.authoringService.getQuestionnaire(kind, questionnaireId);
    const countRows = await this.attemptsRepository.countAnswers(this.database, questionnaireId);
    const totals = await this.attemptsRepository.getTotals(this.database, questionnaireId);
    const counts = new Map(
      countRows.map((row) => [`${row.questionIndex}:${row.answer}`, row.count]),
    );
    return {
      ...totals,
      questions: questions.map((question, index) => ({
        ...question,
        answerCounts: listChoices(question).map(({ value, label }) => ({
          label,
          count: counts.get(`${index}:${value}`) ?? 0,
        })),
      })),
    };
  }

  listTextAnswers(query) {
    return this.attemptsRepository.listTextAnswers(this.database, query);
  }

  async exportAttempts(kind, questionnaireId) {
    const { questions } = await this.authoringService.getQuestionnaire(kind, questionnaireId);
    const attempts = await this.attemptsRepository.listForExport(this.database, questionnaireId);
    const columns = {
      ...EXPORT_COLUMNS[kind],
      ...mapQuestionsToCells(questions, ({ text }, index) => `${index + 1}. ${text}`),
    };
    const rows = attempts.map((attempt) => ({
      ...attempt,
      ...mapQuestionsToCells(questions, (question, index) =>
        formatAnswer(question, attempt.answers[index]),
      ),
    }));
    return this.xlsxWriter.createFile(`${kind}-answers`, columns, rows);
  }
}
