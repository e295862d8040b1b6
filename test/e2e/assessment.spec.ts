import type {Changes} from '../../src/types/api';
import {expect, test} from './support/fixtures';
import {answerQuestions, getStageThreeScore} from './support/onboarding';

function listLessonIds({pathEntries, serverTime}: Changes) {
  const lessonIds = {unlocked: [] as string[], locked: [] as string[]};
  const entries = pathEntries.toSorted(
    (left, right) => left.position - right.position,
  );
  for (const {lessonId, unlockAt} of entries) {
    const isLocked = Date.parse(unlockAt) > Date.parse(serverTime);
    lessonIds[isLocked ? 'locked' : 'unlocked'].push(lessonId);
  }
  return lessonIds;
}

test('acceptance 2: the most positive answers give total 100, stage 6 and six bars', async ({
  page,
  device,
}) => {
  test.slow();
  const member = await device.openAsDemoMember('new');
  await page.getByRole('button', {name: 'Begin'}).tap();

  await answerQuestions(page, member, () => 4);
  await page.getByRole('button', {name: 'See my report'}).tap();

  await expect(page.getByText('Stage 6 of 6')).toBeVisible();
  await expect(page.getByText('Total 100')).toBeVisible();
  await expect(page.getByRole('img', {name: 'is 100 out of 100'})).toHaveCount(
    6,
  );
});

test('acceptance 4: a retake from stage 2 to 3 adds a win today and reorders the locked lessons', async ({
  page,
  device,
}) => {
  test.slow();
  const member = await device.openAsDemoMember('day91');
  const previousLessonIds = listLessonIds(await member.fetchSnapshot());
  await page.getByRole('tab', {name: 'Account'}).tap();
  await page.getByRole('button', {name: /^Retake assessment/}).tap();
  await page.getByRole('button', {name: 'Begin'}).tap();

  await answerQuestions(page, member, getStageThreeScore);
  await page.getByRole('button', {name: 'See my report'}).tap();
  await page.getByRole('button', {name: 'See what changed'}).tap();

  await expect(page.getByText(/from stage 2 to stage 3/)).toBeVisible();
  const snapshot = await member.fetchSnapshot();
  expect(snapshot.wins.filter(win => win.type === 'stageUp')).toMatchObject([
    {date: '2027-01-14', text: 'Reached stage 3: Finding a rhythm'},
  ]);
  const lessonIds = listLessonIds(snapshot);
  expect(lessonIds.unlocked).toEqual(previousLessonIds.unlocked);
  expect(lessonIds.locked).not.toEqual(previousLessonIds.locked);
  const {lessons} = await member.api.content.getContent();
  const nextLesson = lessons.find(({id}) => id === lessonIds.locked[0]);
  expect(nextLesson?.area).toBe('investing');
});
