import {createPrompt, trimHistory} from './createPrompt';

const createQuestion = text => ({role: 'user', text});
const createAnswer = text => ({role: 'assistant', text});
const CONTEXT = {
  path: 'a.md',
  text: 'x',
  isSelection: true,
  firstLine: 2,
  lastLine: 3,
};

test('the context goes before the last question', () => {
  const {messages} = createPrompt([createQuestion('Why?')], CONTEXT);

  expect(messages).toEqual([
    createQuestion('Selection in a.md, lines 2-3:\n```\nx\n```\n\nWhy?'),
  ]);
});

test('a fence in the context cannot close the context', () => {
  const {messages} = createPrompt([createQuestion('Why?')], {
    ...CONTEXT,
    text: '```',
  });

  expect(messages[0].text).toContain('\n````\n```\n````\n');
});

test('an unanswered question joins the next one', () => {
  const {messages} = trimHistory([
    createQuestion('One'),
    {role: 'error', text: ''},
    createQuestion('Two'),
  ]);

  expect(createPrompt(messages, null).messages).toEqual([
    createQuestion('One\n\nTwo'),
  ]);
});

test('a long history loses its oldest turns', () => {
  const newMessages = [
    createQuestion('B'),
    createAnswer('b'),
    createQuestion('C'),
  ];

  const history = trimHistory([
    createQuestion('A'.repeat(100_000)),
    createAnswer('a'),
    ...newMessages,
  ]);

  expect(history).toEqual({messages: newMessages, omittedCount: 2});
});

test('the last question is kept at any length', () => {
  const messages = [createQuestion('A'.repeat(200_000))];

  expect(trimHistory(messages)).toEqual({messages, omittedCount: 0});
});
