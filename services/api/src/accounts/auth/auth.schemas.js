import { z } from 'zod';
import { emailInputSchema, idSchema, languageSchema } from '../../infrastructure/common/schemas.js';
import { companyInputSchema } from '../companies/companies.schemas.js';
import { inviteCodeSchema } from '../invites/invites.schemas.js';
import { userNameSchema, userSchema } from '../users/users.schemas.js';

const signInCodeSchema = z
  .string()
  .transform((code) => code.replace(/[\s-]/g, ''))
  .refine((code) => /^\d{6}$/.test(code), 'Must be 6 digits');

const registrationTokenSchema = z.string().min(1).max(200);

export const codeRequestSchema = z
  .object({ email: emailInputSchema, language: languageSchema.default('en') })
  .meta({ id: 'CodeRequest' });

export const verificationRequestSchema = z
  .object({ email: emailInputSchema, code: signInCodeSchema })
  .meta({ id: 'VerificationRequest' });

export const registrationRequestSchema = z
  .object({
    registrationToken: registrationTokenSchema,
    name: userNameSchema,
    language: languageSchema.optional(),
    company: companyInputSchema.optional(),
    inviteCode: inviteCodeSchema.optional(),
  })
  .refine(({ company, inviteCode }) => (company === undefined) !== (inviteCode === undefined), {
    path: ['company'],
    message: 'Exactly one of company and inviteCode is required',
  })
  .meta({ id: 'RegistrationRequest' });

export const accountDeletionRequestSchema = z
  .object({ registrationToken: registrationTokenSchema })
  .meta({ id: 'AccountDeletionRequest' });

export const codeResultSchema = z.object({ expiresInSeconds: z.int() }).meta({ id: 'CodeResult' });

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });

const endedMembershipSchema = z
  .object({
    userId: idSchema,
    reason: z.enum(['userRemoved', 'companyClosed']),
    companyName: z.string(),
  })
  .meta({ id: 'EndedMembership' });

export const verificationResultSchema = z
  .union([
    sessionSchema,
    z.object({
      needsRegistration: z.literal(true),
      registrationToken: z.string(),
      endedMembership: endedMembershipSchema.optional(),
    }),
  ])
  .meta({ id: 'VerificationResult' });

export const adminSessionSchema = z.object({ token: z.string() }).meta({ id: 'AdminSession' });
