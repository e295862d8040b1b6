import {ADVANCE_DELAY_MS} from '../../src/screens/assessment/questions/useQuestionnaire';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderSignedInApp,
} from './renderApp';

/** Renders a member without an assessment, on the first of three questions. */
export async function openQuestions() {
  const environment = await renderSignedInApp({assessments: []});
  await pressButton('Begin');
  return environment;
}

/** Answers one question for each of `labels`. */
export async function selectAnswers(...labels: string[]) {
  for (const label of labels) {
    await pressControl('radio', label);
    await advanceTime(ADVANCE_DELAY_MS);
  }
}
