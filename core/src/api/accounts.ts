import { z } from 'zod';
import { shortText } from '../records/fields';
import {
  cemeteryListSchema,
  emailField,
  loginSchema,
  newPasswordField,
  registrationSchema,
  signInReplySchema,
  tokensSchema,
} from '../sync/protocol';
import { doneSchema, endpoint, inCemetery, tokenField } from './endpoint';

export const register = endpoint({
  method: 'POST',
  path: '/auth/register',
  summary: 'Create an account and sign in. 409 `email-taken` if the address has one.',
  request: registrationSchema,
  reply: signInReplySchema,
});

export const login = endpoint({
  method: 'POST',
  path: '/auth/login',
  summary: 'Sign in. 401 `wrong-credentials` if the address or the password is wrong.',
  request: loginSchema,
  reply: signInReplySchema,
});

export const refresh = endpoint({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Renew a session. The old refresh token stays good until a new token is used.',
  request: z.object({ refreshToken: tokenField }),
  reply: tokensSchema,
});

export const logout = endpoint({
  method: 'POST',
  path: '/auth/logout',
  summary: 'End the session named by the refresh token, or else by the bearer token.',
  request: z.object({ refreshToken: tokenField.optional() }).nullish(),
  reply: doneSchema,
});

export const listCemeteries = endpoint({
  method: 'GET',
  path: '/cemeteries',
  summary: 'The cemeteries that this account belongs to.',
  request: z.object({}),
  reply: cemeteryListSchema,
});

export const changePassword = endpoint({
  method: 'POST',
  path: '/auth/password',
  summary: 'Change the password and sign out other devices. 403 `wrong-password`.',
  request: z.object({ currentPassword: loginSchema.shape.password, newPassword: newPasswordField }),
  reply: doneSchema,
});

export const forgotPassword = endpoint({
  method: 'POST',
  path: '/auth/forgot',
  summary: 'Mail a link to /reset/TOKEN. The reply is the same for an unknown address.',
  request: z.object({ email: emailField }),
  reply: z.object({
    /** False if this server sends no mail, so that its operator has to print a link. */
    canMail: z.boolean(),
  }),
});

export const resetPassword = endpoint({
  method: 'POST',
  path: '/auth/reset',
  summary: 'Set a password from a link, sign out every device and sign in. 410 `link-expired`.',
  request: z.object({ token: tokenField, password: newPasswordField }),
  reply: signInReplySchema,
});

export const deleteAccount = endpoint({
  method: 'POST',
  path: '/account/delete',
  summary: 'Delete this account. 403 `wrong-password`; 409 `still-keeper` while it keeps any.',
  request: z.object({ password: loginSchema.shape.password }),
  reply: doneSchema,
});

export const deleteCemetery = endpoint({
  method: 'POST',
  path: '/cemeteries/delete',
  summary: 'Delete a cemetery for good (keeper). 400 `wrong-name` unless `name` is its name.',
  request: inCemetery.extend({ name: shortText }),
  reply: doneSchema,
});
