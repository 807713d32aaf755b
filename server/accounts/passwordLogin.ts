import type { Login, Registration } from '@/core/schemas/account';
import { hashPassword, verifyPassword } from '@/server/accounts/passwords';
import { createSession, type NewSession } from '@/server/accounts/sessions';
import { createUser, findCredentials } from '@/server/accounts/users';
import type { AppContext } from '@/server/context';
import { ApiError } from '@/server/http/ApiError';

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'the e-mail address or password is wrong');
}

export async function registerUser(
  { database, commitWrite }: AppContext,
  { email, password, locale }: Registration,
): Promise<NewSession> {
  const passwordHash = await hashPassword(password);
  return commitWrite(() => createSession(database, createUser(database, { email, passwordHash, locale })));
}

export async function logInWithPassword(
  { database, commitWrite }: AppContext,
  { email, password }: Login,
): Promise<NewSession> {
  const passwordHash = findCredentials(database, email)?.passwordHash;
  if (!(await verifyPassword(password, passwordHash))) throw createCredentialsError();
  return commitWrite(() => {
    // The password may have been reset, or the account deleted, during verification.
    const credentials = findCredentials(database, email);
    if (!credentials || credentials.passwordHash !== passwordHash) throw createCredentialsError();
    return createSession(database, credentials.userId);
  });
}
