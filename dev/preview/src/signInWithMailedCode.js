import { startSession } from '@fitterly/mobile/src/auth/sessionStore';
import { requestCode, verifyCode } from '@fitterly/mobile/src/services/auth.service';
import { fetchLatestCode } from '../../stack/inboxClient';

export async function signInWithMailedCode(email, inboxUrl = process.env.EXPO_PUBLIC_INBOX_URL) {
  await requestCode({ email });
  const result = await verifyCode({ email, code: await fetchLatestCode(inboxUrl, email) });
  if (result.needsRegistration) {
    throw new Error(
      `${email} is not registered. Run npm run dev:reset to restore the test logins.`,
    );
  }
  startSession(result);
}
