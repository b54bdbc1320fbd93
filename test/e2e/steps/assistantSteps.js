import {expect} from '@playwright/test';
import {createAnswerStream} from '../../ai/answerStreams';

export const getPromptField = app => app.getField('Ask about your code');
export const getAssistant = app => app.getControl('region', 'AI assistant');

export const createReply = text => ({
  body: createAnswerStream('openai-compatible', [text]),
});

/** A reply that sends "Part" and never ends. */
export const OPEN_REPLY = {
  body: createAnswerStream('openai-compatible', ['Part'], null),
  isLeftOpen: true,
};

async function showAssistant(app) {
  if (!(await getAssistant(app).isVisible())) {
    await app.openMenuItem('AI');
  }
}

export async function fillKeyForm(app, {apiKey, address = ''}) {
  await showAssistant(app);
  await app.getButton('Open Settings').click();
  await app.getButton('OpenAI').click();
  await app.getField('API key').fill(apiKey);
  await app.getField('Address (optional)').fill(address);
}

/** Saves the first key, and returns to the assistant. */
export async function connectAssistant(app, form) {
  await fillKeyForm(app, form);
  await app.getDialogButton('Save').click();
  await expect(app.page.getByRole('dialog')).toBeHidden();
  if (app.isPhone) {
    await app.getButton('Back').click();
  }
  await app.openMenuItem('AI');
  await expect(getPromptField(app)).toBeVisible();
}

export async function sendQuestion(app, text) {
  await getPromptField(app).fill(text);
  await app.getButton('Send').click();
}
