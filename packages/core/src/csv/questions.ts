/** The possible answers to each question that a file can leave open. `skip` leaves the rows out. */
export const QUESTION_ANSWERS = {
  decimalSeparator: ['.', ','],
  dateOrder: ['dayFirst', 'monthFirst', 'yearFirst'],
  partialDate: ['omit', 'skip'],
  missingQuantity: ['one', 'skip'],
  weightUnit: ['ozt', 'g', 'kg'],
  abbreviatedUnit: ['g', 'grain'],
  weightBasis: ['perUnit', 'total'],
  missingPurity: ['fine', 'gross', 'skip'],
  alloyWeight: ['fine', 'gross'],
  costBasis: ['perUnit', 'total'],
  missingCost: ['zero', 'skip'],
} as const;

export type QuestionKind = keyof typeof QUESTION_ANSWERS;
export type Answer<Kind extends QuestionKind = QuestionKind> = (typeof QUESTION_ANSWERS)[Kind][number];
export type Answers = { [Kind in QuestionKind]?: Answer<Kind> };

/** One question, asked once for all the rows that it affects. */
export interface Question {
  kind: QuestionKind;
  /** The cell or the name that raised it first. */
  example: string;
  options: readonly Answer[];
  rowNumbers: number[];
  answer: Answer | null;
}

/** Hands out the user's answers while rows are read, and records which questions each row depends on. */
export class QuestionLog {
  private readonly questions = new Map<QuestionKind, Question>();
  private rowQuestions: Omit<Question, 'rowNumbers'>[] = [];

  constructor(private readonly answers: Answers) {}

  /** Without an answer it returns the first option, so that the rest of the row can still be checked. */
  getAnswer<Kind extends QuestionKind>(
    kind: Kind,
    example: string,
    options: readonly Answer<Kind>[] = QUESTION_ANSWERS[kind],
  ): Answer<Kind> {
    const answer = (this.answers[kind] ?? null) as Answer<Kind> | null;
    this.rowQuestions.push({ kind, example, options, answer });
    return answer ?? options[0] ?? QUESTION_ANSWERS[kind][0];
  }

  /** True when the current row was read with a provisional answer to this question. */
  isAwaitingAnswer(kind: QuestionKind): boolean {
    return this.rowQuestions.some((question) => question.kind === kind && question.answer === null);
  }

  /**
   * Files the current row's questions, and returns whether they are all answered. A rejected row raises no new
   * question, since no answer would import it.
   */
  finishRow(rowNumber: number, isRejected: boolean): boolean {
    if (this.rowQuestions.length === 0) return true;
    const rowQuestions = this.rowQuestions.filter(({ answer }) => !isRejected || answer !== null);
    this.rowQuestions = [];
    for (const rowQuestion of rowQuestions) {
      const question = this.questions.get(rowQuestion.kind) ?? { ...rowQuestion, rowNumbers: [] };
      if (question.rowNumbers.at(-1) !== rowNumber) question.rowNumbers.push(rowNumber);
      this.questions.set(question.kind, question);
    }
    return rowQuestions.every(({ answer }) => answer !== null);
  }

  getQuestions(): Question[] {
    return [...this.questions.values()];
  }
}
