import type { Language } from '@jiu-jitsu/domain/languages';
import { LIMITS } from '@jiu-jitsu/domain/limits';

interface Wording {
  subject: string;
  beforeCode: string;
  beforeLink: string;
  beforeToken: string;
  ending: string;
}

const minutes = LIMITS.codeMinutes;

// The translations are model-written.
const WORDING: Record<Language, Wording> = {
  en: {
    subject: 'Your Jiu Jitsu Social sign-in code',
    beforeCode: 'Your sign-in code is',
    beforeLink: 'Or sign in with this link:',
    beforeToken: 'If the code is refused, paste this in its place:',
    ending: `It works once, for ${minutes} minutes. If you did not ask for it, ignore this email.`,
  },
  'pt-BR': {
    subject: 'Seu código de acesso ao Jiu Jitsu Social',
    beforeCode: 'Seu código de acesso é',
    beforeLink: 'Ou entre com este link:',
    beforeToken: 'Se o código for recusado, cole isto no lugar dele:',
    ending: `Ele vale uma única vez, por ${minutes} minutos. Se você não o pediu, ignore este e-mail.`,
  },
  es: {
    subject: 'Tu código de acceso a Jiu Jitsu Social',
    beforeCode: 'Tu código de acceso es',
    beforeLink: 'O entra con este enlace:',
    beforeToken: 'Si el código es rechazado, pega esto en su lugar:',
    ending: `Sirve una sola vez, durante ${minutes} minutos. Si no lo pediste, ignora este correo.`,
  },
  fr: {
    subject: 'Votre code de connexion à Jiu Jitsu Social',
    beforeCode: 'Votre code de connexion est',
    beforeLink: 'Ou connectez-vous avec ce lien :',
    beforeToken: 'Si le code est refusé, collez ceci à sa place :',
    ending: `Il est valable une seule fois, pendant ${minutes} minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail.`,
  },
  de: {
    subject: 'Dein Anmeldecode für Jiu Jitsu Social',
    beforeCode: 'Dein Anmeldecode lautet',
    beforeLink: 'Oder melde dich mit diesem Link an:',
    beforeToken: 'Wird der Code abgelehnt, füge stattdessen dies ein:',
    ending: `Er gilt einmalig für ${minutes} Minuten. Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail.`,
  },
  it: {
    subject: 'Il tuo codice di accesso a Jiu Jitsu Social',
    beforeCode: 'Il tuo codice di accesso è',
    beforeLink: 'Oppure accedi con questo link:',
    beforeToken: 'Se il codice viene rifiutato, incolla questo al suo posto:',
    ending: `Vale una sola volta, per ${minutes} minuti. Se non l’hai richiesto, ignora questa email.`,
  },
  ru: {
    subject: 'Ваш код для входа в Jiu Jitsu Social',
    beforeCode: 'Ваш код для входа:',
    beforeLink: 'Или войдите по этой ссылке:',
    beforeToken: 'Если код не подходит, вставьте вместо него это:',
    ending: `Он одноразовый и действует ${minutes} мин. Если вы его не запрашивали, проигнорируйте это письмо.`,
  },
  ja: {
    subject: 'Jiu Jitsu Social のログインコード',
    beforeCode: 'ログインコード:',
    beforeLink: '次のリンクからもログインできます:',
    beforeToken: 'コードが使えない場合は、代わりに次の文字列を貼り付けてください:',
    ending: `${minutes}分間、1回のみ有効です。お心当たりがない場合は、このメールを無視してください。`,
  },
  ko: {
    subject: 'Jiu Jitsu Social 로그인 코드',
    beforeCode: '로그인 코드:',
    beforeLink: '또는 이 링크로 로그인하세요:',
    beforeToken: '코드가 거부되면 대신 아래 내용을 붙여넣으세요:',
    ending: `${minutes}분 동안 한 번만 사용할 수 있습니다. 요청한 적이 없다면 이 메일을 무시하세요.`,
  },
  'zh-Hans': {
    subject: '你的 Jiu Jitsu Social 登录验证码',
    beforeCode: '你的登录验证码是',
    beforeLink: '也可以通过此链接登录：',
    beforeToken: '如果验证码无法使用，请改为粘贴以下内容：',
    ending: `验证码 ${minutes} 分钟内有效，仅可使用一次。如非本人操作，请忽略此邮件。`,
  },
  ar: {
    subject: 'رمز الدخول إلى Jiu Jitsu Social',
    beforeCode: 'رمز الدخول الخاص بك هو',
    beforeLink: 'أو سجّل الدخول عبر هذا الرابط:',
    beforeToken: 'إذا رُفض الرمز فالصق هذا بدلًا منه:',
    ending: `يصلح لمرة واحدة خلال ${minutes} دقائق. إذا لم تطلبه فتجاهل هذه الرسالة.`,
  },
};

/** Without a `link`, its token stands alone, to be pasted into the code field. */
export function signInMail(language: Language, code: string, token: string, link: string | null) {
  const { subject, beforeCode, beforeLink, beforeToken, ending } = WORDING[language];
  const otherWay = link ? `${beforeLink}\n${link}` : `${beforeToken}\n${token}`;
  return { subject, text: `${beforeCode} ${code}\n\n${otherWay}\n\n${ending}` };
}
