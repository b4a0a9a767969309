import kinds from '../../../assets/friction-kinds.json';
import { KIND_CODES } from '../../../src/lib/model';
import { createInitialDraft, isEmptyDraft } from '../../../src/lib/problem-draft';
import { listAnswers } from '../../../src/lib/script';
import { buildProblemInput, formatter } from '../../support/builders';

function findQuestion(kind, questionType) {
  return kind.questions.find(({ type }) => type === questionType);
}

test('the file has the sixteen kinds in order', () => {
  expect(kinds.map(({ code, order }) => [code, order])).toEqual(
    KIND_CODES.map((code, index) => [code, index + 1]),
  );
});

test('no prompt is used twice', () => {
  const prompts = kinds.flatMap(({ questions }) => questions.map(({ prompt }) => prompt));
  expect(new Set(prompts).size).toBe(prompts.length);
});

describe.each(kinds)('$name', (kind) => {
  test('captures every field of a problem', () => {
    expect(kind.questions.map(({ type }) => type)).toEqual([
      'title',
      'why',
      'challenge',
      'frequency',
      'minutes',
      'people',
      'scores',
    ]);
  });

  test('opens with an example that has no figures', () => {
    expect(findQuestion(kind, 'title').hint).toMatch(/^For example, \D+$/);
  });

  test('asks for people each time', () => {
    expect(findQuestion(kind, 'people').prompt).toContain('each time');
  });
});

test.each(['waiting', 'avoided_work'])('%s asks for working time, not elapsed time', (kindCode) => {
  const kind = kinds.find(({ code }) => code === kindCode);
  expect(findQuestion(kind, 'minutes').prompt).toContain('working time');
});

test('a new draft has no answers filled in', () => {
  expect(isEmptyDraft(createInitialDraft(kinds[0]))).toBe(true);
});

test('a draft with only an "I don\'t know" is not empty', () => {
  expect(isEmptyDraft({ ...createInitialDraft(kinds[0]), people: null })).toBe(false);
});

test('an answer to a question from another script is still listed', () => {
  const answer = { question: 'Who reads it?', answer: 'Nobody' };
  expect(listAnswers(buildProblemInput({ answers: [answer] }), kinds[0], formatter)).toContainEqual(
    answer,
  );
});
