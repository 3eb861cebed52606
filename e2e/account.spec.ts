import { allSent, answer, button, enter, field, shown, signIn, submitSignIn } from './support/app';
import { addVolunteer, openMore, operate, syncNow } from './support/team';
import { expect, expectAccessible, test } from './support/test';

const password = 'another long password';

test('changing the password signs out the other devices', async ({
  page,
  newPhone,
  cemetery,
  keeper,
}) => {
  const second = await newPhone();
  await enter(second, cemetery);
  await enter(page, cemetery);
  await openMore(page, 'Your account');
  await field(page, 'New password').fill(password);
  await field(page, 'Present password').fill('not the password');
  await button(page, 'Change password').click();
  await expect(page.getByRole('alert')).toContainText('not your present password');
  await expectAccessible(page);
  await field(page, 'Present password').fill(keeper.password);
  await button(page, 'Change password').click();
  await expect(shown(page, /Your password is changed/)).toBeVisible();

  await syncNow(second);
  await button(second, /^Sign in again/).click();
  await submitSignIn(second, { ...keeper, password });
  await allSent(second);
  await page.goto('/map');
  await allSent(page);
});

test('a forgotten password is set by the operator’s link, once', async ({
  page,
  server,
  cemetery: { keeper },
}) => {
  await page.goto('/');
  await button(page, 'Forgot your password?').click();
  await field(page, 'E-mail').fill(keeper.email);
  await button(page, 'Send me a link').click();
  await expect(shown(page, /This server sends no e-mail/)).toBeVisible();
  await expectAccessible(page);

  const link = await operate(server, 'reset-link', keeper.email);
  const reset = async () => {
    await page.goto(link);
    await field(page, 'New password').fill(password);
    await button(page, 'Set password').click();
  };
  await reset();
  await expect(button(page, /Maple Hill/)).toBeVisible();
  await reset();
  await expect(page.getByRole('alert')).toContainText('Ask for a new one');
  await expectAccessible(page);
  await signIn(page, { ...keeper, password });
  await expect(button(page, /Maple Hill/)).toBeVisible();
});

test('a keeper’s account is not deleted, and a volunteer’s goes with its copy', async ({
  page,
  cemetery,
}) => {
  const volunteer = await addVolunteer(cemetery);
  const deleteAccount = async (person) => {
    await enter(page, cemetery, person);
    await openMore(page, 'Your account');
    await field(page, 'Your password').fill(person.password);
    await button(page, 'Delete account').click();
    await answer(page, 'Delete account');
  };
  await deleteAccount(cemetery.keeper);
  await expect(page.getByRole('alert')).toContainText('You are the keeper of Maple Hill');
  await deleteAccount(volunteer);
  await expect(shown(page, 'Your account was deleted')).toBeVisible();

  // Copies are kept by e-mail address, so one left behind would show to whoever takes the address.
  await button(page, 'Create an account').click();
  await field(page, 'Your name').fill('Someone Else');
  await field(page, 'E-mail').fill(volunteer.email);
  await field(page, 'Password').fill(password);
  await button(page, 'Create account').click();
  await expect(button(page, 'Create cemetery')).toBeVisible();
  await expect(page.getByText('Maple Hill')).toHaveCount(0);
});

test('a password can be shown while it is typed', async ({ page }) => {
  await page.goto('/sign-in');
  await field(page, 'Password').fill(password);
  await expect(field(page, 'Password')).toHaveJSProperty('type', 'password');
  await button(page, 'Show what is typed').click();
  await expect(field(page, 'Password')).toHaveJSProperty('type', 'text');
  await expect(field(page, 'Password')).toHaveValue(password);
});
