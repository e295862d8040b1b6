import {expect, test} from './support/fixtures';

test('acceptance 8: one lesson beyond the join set is open after eight days', async ({
  page,
  device,
  clock,
  createMember,
}) => {
  const member = await createMember('new');
  await member.submitAssessment(() => 1);
  await clock.advanceTime({days: 8});
  await device.openAsMember(member);

  await page.getByRole('tab', {name: 'Path'}).click();
  await page.getByRole('radio', {name: 'By week'}).click();

  // Six of the 60 lessons open on joining.
  await expect(page.getByRole('button', {name: /Ready to read/})).toHaveCount(
    7,
  );
  await expect(
    page.getByRole('button', {name: /Opens/, disabled: true}),
  ).toHaveCount(53);
});

for (const grouping of ['By section', 'By week']) {
  test(`${grouping} opens at the next lesson`, async ({page, device}) => {
    await device.openAsDemoMember('day91');

    await page.getByRole('tab', {name: 'Path'}).click();
    await page.getByRole('radio', {name: grouping}).click();

    await expect(
      page.getByRole('button', {name: /Ready to read/}),
    ).toBeInViewport({ratio: 1});
  });
}

test('a lesson finished offline reaches the server', async ({page, device}) => {
  const member = await device.openAsDemoMember('day8');
  await page.getByRole('button', {name: /Next lesson/}).click();
  await expect(page.getByText('This lesson’s habit')).toBeVisible();
  await device.setOffline(true);

  await page.getByRole('button', {name: 'Mark finished'}).click();
  await page.getByRole('button', {name: 'Not now'}).click();
  await device.setOffline(false);

  await expect
    .poll(async () => {
      const {pathEntries} = await member.fetchSnapshot();
      return pathEntries.filter(({finishedAt}) => finishedAt);
    })
    .toHaveLength(7);
});
