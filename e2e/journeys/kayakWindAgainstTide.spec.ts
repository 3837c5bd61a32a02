import { getButton, openApp } from '../support/app';
import { downloadSharedFile } from '../support/download';
import { expect, isolatedTest } from '../support/test';
import { getDayChips, getReadout, openMark, readHour } from '../support/timeline';

isolatedTest.use({ locale: 'en-US', timezoneId: 'America/Los_Angeles' });

isolatedTest(
  'a kayaker in San Francisco finds Saturday’s hours without wind against tide, and shares them privately',
  async ({ page }) => {
    await openApp(page);
    await getButton(page, 'Add mark').click();
    await page.getByRole('textbox', { name: 'Coordinates' }).fill('37 49.2 N 122 28.68 W');
    await page.getByRole('textbox', { name: 'Name' }).fill('Halibut hole');
    await page.getByRole('radio', { name: 'Kayak' }).click();
    await getButton(page, 'Save').click();
    await openMark(page, 'Halibut hole');
    await expect(getDayChips(page).last()).toHaveText('Sat9Lumpy');
    await expect(getReadout(page)).toContainText(/\d ftLW 5:10am/);

    expect(await readHour(page, 24 + 5)).toMatch(/^Sat 5:00am.*Lumpy.*Ebb to W/i);
    for (let hour = 6; hour <= 14; hour += 1) {
      expect(await readHour(page, 24 + hour)).not.toMatch(/Lumpy|Steep/i);
    }
    expect(await readHour(page, 24 + 15)).toMatch(/^Sat 3:00pm.*Lumpy.*Ebb to W/i);

    await getButton(page, 'Share').click();
    const preview = page.getByRole('img', { name: /^Preview/ });
    await expect(preview).toHaveAccessibleName(/Halibut hole/);
    await page.getByRole('switch', { name: 'Hide mark name' }).click();
    await expect(preview).toHaveAccessibleName(/^Preview of Private mark.*Saturday 9 January/);
    const picture = await downloadSharedFile(getButton(page, 'Share picture'));
    expect(picture.name).toBe('youngflood-2027-01-09.png');
    expect(picture.bytes.toString('latin1')).not.toMatch(/Halibut|Golden Gate|122\.478/);
  },
);
