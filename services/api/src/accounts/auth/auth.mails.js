// A mail template returns its content in every language.

export function createSignInCodeMail({ code, lifetimeMinutes }) {
  return {
    en: {
      subject: `${code} is your Fitterly code`,
      paragraphs: [
        `Enter ${code} to sign in. The code is valid for ${lifetimeMinutes} minutes.`,
        'If you did not ask for a code, you can ignore this e-mail.',
      ],
    },
    de: {
      subject: `${code} ist Ihr Fitterly-Code`,
      paragraphs: [
        `Geben Sie ${code} ein, um sich anzumelden. Der Code gilt ${lifetimeMinutes} Minuten.`,
        'Falls Sie keinen Code angefordert haben, können Sie diese E-Mail ignorieren.',
      ],
    },
  };
}

export function createNoAdministratorMail() {
  return {
    en: {
      subject: 'No access to the Fitterly back office',
      paragraphs: [
        'Someone asked to sign in to the back office with this address, which has no access.',
        'If that was you, ask an administrator to add you.',
      ],
    },
    de: {
      subject: 'Kein Zugang zum Fitterly-Backoffice',
      paragraphs: [
        'Jemand wollte sich mit dieser Adresse im Backoffice anmelden. Sie hat keinen Zugang.',
        'Falls Sie das waren, bitten Sie einen Administrator, Sie hinzuzufügen.',
      ],
    },
  };
}
