import {expect, type Page} from '@playwright/test';
import type {Login} from '../../../dev/demoAccounts';
import type {Question} from '../../../src/types/api';
import type {Member} from './Member';

const ANSWER_LABELS = [
  'Never',
  'Rarely',
  'Sometimes',
  'Often',
  'Almost always',
];

/** Gives a total of 45.83, with investing as the weakest area. */
export function getStageThreeScore({area}: Question): number {
  return area === 'investing' ? 1 : 2;
}

export async function fillLogin(page: Page, {email, password}: Login) {
  await page.getByRole('textbox', {name: 'E-mail'}).fill(email);
  await page.getByRole('textbox', {name: 'Password'}).fill(password);
}

export async function fetchResetCode(member: Member): Promise<string> {
  const mail = await member.fetchMail();
  return mail.at(-1)!.body.match(/\d{6}/)![0];
}

/** Answers every question on screen. `getScore` returns 0 to 4. */
export async function answerQuestions(
  page: Page,
  member: Member,
  getScore: (question: Question) => number,
) {
  const {questions} = await member.api.content.getContent();
  for (const question of questions) {
    const score = getScore(question);
    const name = ANSWER_LABELS[question.reverse ? 4 - score : score];
    await expect(
      page.getByRole('heading', {name: question.text}),
    ).toBeVisible();
    await page.getByRole('radio', {name}).tap();
  }
}
