import type { Language } from '@jiu-jitsu/domain/languages';

/** The sign-in mail in each language. The translations are model-written. */
export const CODE_MAIL: Record<Language, { subject: string; text(code: string, minutes: number): string }> = {
  en: {
    subject: 'Your Jiu Jitsu Social sign-in code',
    text: (code, minutes) =>
      `Your sign-in code is ${code}\n\nIt works once, for ${minutes} minutes. If you did not ask for it, ignore this email.`,
  },
  'pt-BR': {
    subject: 'Seu código de acesso ao Jiu Jitsu Social',
    text: (code, minutes) =>
      `Seu código de acesso é ${code}\n\nEle vale uma única vez, por ${minutes} minutos. Se você não o pediu, ignore este e-mail.`,
  },
  es: {
    subject: 'Tu código de acceso a Jiu Jitsu Social',
    text: (code, minutes) =>
      `Tu código de acceso es ${code}\n\nSirve una sola vez, durante ${minutes} minutos. Si no lo pediste, ignora este correo.`,
  },
  fr: {
    subject: 'Votre code de connexion à Jiu Jitsu Social',
    text: (code, minutes) =>
      `Votre code de connexion est ${code}\n\nIl est valable une seule fois, pendant ${minutes} minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail.`,
  },
  de: {
    subject: 'Dein Anmeldecode für Jiu Jitsu Social',
    text: (code, minutes) =>
      `Dein Anmeldecode lautet ${code}\n\nEr gilt einmalig für ${minutes} Minuten. Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail.`,
  },
  it: {
    subject: 'Il tuo codice di accesso a Jiu Jitsu Social',
    text: (code, minutes) =>
      `Il tuo codice di accesso è ${code}\n\nVale una sola volta, per ${minutes} minuti. Se non l’hai richiesto, ignora questa email.`,
  },
  ru: {
    subject: 'Ваш код для входа в Jiu Jitsu Social',
    text: (code, minutes) =>
      `Ваш код для входа: ${code}\n\nОн одноразовый и действует ${minutes} мин. Если вы его не запрашивали, проигнорируйте это письмо.`,
  },
  ja: {
    subject: 'Jiu Jitsu Social のログインコード',
    text: (code, minutes) =>
      `ログインコード: ${code}\n\n${minutes}分間、1回のみ有効です。お心当たりがない場合は、このメールを無視してください。`,
  },
  ko: {
    subject: 'Jiu Jitsu Social 로그인 코드',
    text: (code, minutes) =>
      `로그인 코드: ${code}\n\n${minutes}분 동안 한 번만 사용할 수 있습니다. 요청한 적이 없다면 이 메일을 무시하세요.`,
  },
  'zh-Hans': {
    subject: '你的 Jiu Jitsu Social 登录验证码',
    text: (code, minutes) =>
      `你的登录验证码是 ${code}\n\n验证码 ${minutes} 分钟内有效，仅可使用一次。如非本人操作，请忽略此邮件。`,
  },
  ar: {
    subject: 'رمز الدخول إلى Jiu Jitsu Social',
    text: (code, minutes) =>
      `رمز الدخول الخاص بك هو ${code}\n\nيصلح لمرة واحدة خلال ${minutes} دقائق. إذا لم تطلبه فتجاهل هذه الرسالة.`,
  },
};
