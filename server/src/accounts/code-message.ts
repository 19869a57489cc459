export const CODE_MINUTES = 10;

/** The only sentences that the server words itself. It takes the language that the app asks in. */
export function codeMessage(code: string, acceptLanguage = ''): { subject: string; text: string } {
  if (acceptLanguage.startsWith('es')) {
    const subject = `${code} es tu código de Tallyrun`;
    return {
      subject,
      text: `${subject}. Caduca en ${CODE_MINUTES} minutos. Si no lo pediste, ignora este mensaje.`,
    };
  }
  const subject = `${code} is your Tallyrun code`;
  return {
    subject,
    text: `${subject}. It works for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.`,
  };
}
