import { LANGUAGES, type Language } from '@jiu-jitsu/domain/languages';
import { IMPORT_FIELDS, ROSTER_BELTS, type ImportField, type RosterBelt } from '@jiu-jitsu/domain/members';
import { fold } from '@jiu-jitsu/domain/names/fold';

// Each entry has a group for every language, in the order of LANGUAGES. An export writes a group's first word.
const HEADINGS: Record<ImportField, string> = {
  recordId: `Record ID | ID da ficha | ID de la ficha | Identifiant de la fiche | Eintrags-ID | ID della scheda |
    ID карточки | 記録ID | 기록 ID | 档案 ID | معرّف السجل`,
  name: `Name, full name, student, student name, member, member name, athlete | Nome, nome completo, aluno, aluna,
    nome do aluno, atleta | Nombre, nombre completo, nombre y apellidos, alumno, socio | Nom, nom complet, nom et prénom,
    élève, adhérent | Name, vollständiger Name, Mitglied, Schüler | Nome, nome e cognome, allievo, nominativo |
    ФИО, имя, ученик, участник | 氏名, 名前, お名前, 会員名 | 이름, 성명, 회원명 | 姓名, 学员, 会员姓名 | الاسم, الاسم الكامل, اسم الطالب`,
  firstName: `First name, given name, forename, first | Primeiro nome | Nombres, nombre de pila | Prénom | Vorname |
    Nome proprio | Личное имя | 名 | 이름만 | 名字 | الاسم الأول`,
  lastName: `Last name, surname, family name, last | Sobrenome, apelido de família | Apellidos, apellido | Nom de famille |
    Nachname, Familienname | Cognome | Фамилия | 姓, 苗字 | 성 | 姓氏 | اسم العائلة, اللقب`,
  email: `Email, email address, mail | E-mail, endereço de e-mail | Correo, correo electrónico | E-mail, courriel,
    adresse e-mail | E-Mail, E-Mail-Adresse | Email, posta elettronica | Эл. почта, почта, электронная почта |
    メールアドレス, メール | 이메일 | 邮箱, 电子邮箱, 电子邮件 | البريد الإلكتروني, البريد`,
  phone: `Phone, phone number, mobile, mobile phone, cell, cell phone, tel, telephone, WhatsApp | Telefone, celular, fone,
    telemóvel | Teléfono, móvil | Téléphone, portable | Telefon, Telefonnummer, Handy, Mobil | Telefono, cellulare |
    Телефон, номер телефона | 電話番号, 電話 | 전화번호, 연락처, 휴대폰 | 电话, 手机, 手机号, 联系电话 | الهاتف, رقم الهاتف, الجوال`,
  birthDate: `Birth date, date of birth, DOB, birthday, born | Data de nascimento, nascimento, data nasc, aniversário |
    Fecha de nacimiento, nacimiento | Date de naissance, naissance, né le | Geburtsdatum, Geburtstag, geboren |
    Data di nascita, nascita | Дата рождения, день рождения | 生年月日, 誕生日 | 생년월일, 생일 | 出生日期, 生日 | تاريخ الميلاد`,
  guardian: `Guardian, parent, parent name, parent/guardian, guardian name | Responsável, nome do responsável,
    encarregado de educação | Tutor, responsable, apoderado | Responsable légal, tuteur | Erziehungsberechtigte,
    Erziehungsberechtigter, Eltern | Genitore, tutore | Родитель, опекун, представитель | 保護者, 保護者名 | 보호자 |
    监护人, 家长 | ولي الأمر`,
  belt: `Belt, rank, belt rank, belt color, belt colour | Faixa, graduação | Cinturón, cinta, cinto | Ceinture |
    Gürtel, Gurt, Gürtelfarbe | Cintura | Пояс | 帯, 帯色 | 벨트, 띠 | 腰带, 带色, 带位 | الحزام, حزام`,
  stripes: `Stripes, stripe, degrees | Graus, grau | Grados, rayas | Barrettes, degrés | Streifen | Gradi, tacche |
    Полоски | ストライプ | 그랄, 스트라이프 | 条纹, 杠数 | الشرائط, الدرجات`,
  joinedOn: `Joined, join date, joining date, date joined, start date, member since | Data de matrícula, data de entrada,
    início | Fecha de alta, fecha de ingreso, alta | Date d’inscription, inscription | Eintritt, Eintrittsdatum,
    Mitglied seit | Data di iscrizione, iscrizione | Дата вступления | 入会日 | 등록일, 가입일 | 入会日期, 加入日期 | تاريخ الانضمام`,
  note: `Note, notes, comment, comments, remarks | Observações, observação, obs | Notas, nota, observaciones |
    Remarques, remarque | Notiz, Notizen, Bemerkung, Bemerkungen | Note | Заметка, примечание, комментарий | 備考, メモ |
    메모, 비고 | 备注 | ملاحظات, ملاحظة`,
  fee: `Fee, monthly fee, amount, tuition, dues | Mensalidade, valor | Cuota, mensualidad, importe | Cotisation, montant |
    Beitrag, Monatsbeitrag | Quota, quota mensile, importo | Взнос, абонемент, сумма | 月謝, 会費 | 회비, 월회비 |
    会费, 月费 | الرسوم, الاشتراك`,
  currency: 'Currency | Moeda | Moneda | Devise | Währung | Valuta | Валюта | 通貨 | 통화 | 货币, 币种 | العملة',
  dueDay: `Due day, due | Dia de vencimento, vencimento | Día de pago, día de vencimiento, vencimiento | Jour d’échéance,
    échéance | Fälligkeitstag, fällig am | Giorno di scadenza, scadenza | День оплаты | 支払日 | 납부일 | 缴费日 | يوم الاستحقاق`,
};

const COLORS = {
  white:
    'White | Branca, branco | Blanco, blanca | Blanche, blanc | Weiß, weißer | Bianca, bianco | Белый, бело | 白 | 흰색, 흰, 하양, 화이트, 백 | 白 | أبيض, الأبيض',
  grey: 'Grey, gray | Cinza, cinzenta | Gris | Grise | Grau, grauer | Grigia, grigio | Серый, серо | 灰, グレー | 회색, 그레이 | 灰 | رمادي, الرمادي',
  yellow:
    'Yellow | Amarela, amarelo | Amarillo, amarilla | Jaune | Gelb, gelber | Gialla, giallo | Жёлтый, жёлто | 黄 | 노란색, 노란, 노랑, 옐로, 옐로우 | 黄 | أصفر, الأصفر',
  orange:
    'Orange | Laranja | Naranja | Orange | Orange | Arancione, arancio | Оранжевый, оранжево | 橙, オレンジ | 주황색, 주황, 오렌지 | 橙 | برتقالي, البرتقالي',
  green:
    'Green | Verde | Verde | Verte, vert | Grün, grüner | Verde | Зелёный, зелёно | 緑 | 초록색, 초록, 녹색, 그린 | 绿 | أخضر, الأخضر',
  blue: 'Blue | Azul | Azul | Bleue, bleu | Blau, blauer | Blu | Синий | 青 | 파란색, 파란, 파랑, 블루 | 蓝 | أزرق, الأزرق',
  purple:
    'Purple | Roxa, roxo | Morado, morada, púrpura, violeta | Violette, violet | Lila, violett | Viola | Фиолетовый, пурпурный | 紫 | 보라색, 보라, 퍼플 | 紫 | بنفسجي, البنفسجي, أرجواني',
  brown:
    'Brown | Marrom, castanha | Marrón, café | Marron | Braun, brauner | Marrone | Коричневый | 茶 | 갈색, 브라운 | 棕, 褐 | بني, البني',
  black:
    'Black | Preta, preto | Negro, negra | Noire, noir | Schwarz, schwarzer | Nera, nero | Чёрный | 黒 | 검은색, 검은, 검정, 블랙 | 黑 | أسود, الأسود',
};
type Color = keyof typeof COLORS;

/** What may stand around the colours in a belt's cell, and what may follow its number of stripes. */
const FILLERS = 'and, with, e, com, y, con, et, und, mit, и, с, و, 色, 带, ストライプ, kids, youth';
const STRIPE_UNITS = 'degree, grado, raya, barrette, degré, Grad, tacca, полоска, полосок, 本, 条, 杠, 段';
const TOTALS =
  'Total, totals, sum, subtotal, grand total, count | Soma | Suma | Summe, Gesamt | Totale | Итого, всего | 合計 | 합계 | 合计, 总计 | المجموع';

const wordsOf = (entry: string) => entry.split(/[,|]/).map((word) => fold(word));

function wordIn(entry: string, language: Language): string {
  const groups = entry.split('|');
  return (groups[LANGUAGES.indexOf(language)] ?? entry).replace(/,[^]*/, '').trim();
}

const FIELD_BY_HEADING = new Map(
  IMPORT_FIELDS.flatMap((field) => wordsOf(HEADINGS[field]).map((word) => [word, field])),
);

/** The field that a heading names. What stands in brackets, as in `Fee (R$)`, plays no part. */
export function fieldOfHeading(heading: string): ImportField | null {
  return FIELD_BY_HEADING.get(fold(heading.slice(0, 100).replace(/[(（[].*/s, ''))) ?? null;
}

export const headingOf = (field: ImportField, language: Language) => wordIn(HEADINGS[field], language);

const TOTAL_WORDS = new Set(wordsOf(TOTALS));
export const isTotalsLabel = (cell: string) => TOTAL_WORDS.has(fold(cell.slice(0, 100)).replace(/\d/g, ''));

const COLOR_BY_WORD = new Map(
  Object.entries(COLORS).flatMap(([color, entry]) => wordsOf(entry).map((word) => [word, color as Color])),
);
const anyOf = (words: string[]) => words.sort((a, b) => b.length - a.length).join('|');
// Folding drops spaces, and some languages have none, so a cell is cut into the longest known words.
const BELT_WORD = new RegExp(anyOf([...COLOR_BY_WORD.keys(), ...[FILLERS, HEADINGS.belt].flatMap(wordsOf)]), 'gy');
// These are taken out first, since the Portuguese `grau` is a stripe and the German one is grey.
const STRIPE_UNIT = anyOf([STRIPE_UNITS, HEADINGS.stripes].flatMap(wordsOf));
// The unit is tried before an ordinal's ending, since `stripes` starts like the end of `1st`.
const STRIPES = new RegExp(`(\\d)(?:${STRIPE_UNIT}|(?:st|nd|rd|th|o|er|e)(?:${STRIPE_UNIT})?)?`);

/** Reads `Gray/White Belt`, `cinza e branca` or `Blue, 2 stripes`. Null if it is no belt. */
export function readBelt(cell: string): { belt: RosterBelt; stripes?: number } | null {
  const folded = fold(cell.slice(0, 100));
  const [stripes, rest] = [STRIPES.exec(folded)?.[1], folded.replace(STRIPES, '')];
  const words: string[] = rest.match(BELT_WORD) ?? [];
  const colors = words.flatMap((word) => COLOR_BY_WORD.get(word) ?? []);
  const belt = ROSTER_BELTS.find((each) => each === colors.join('_') || each === [...colors].reverse().join('_'));
  return belt && words.join('') === rest ? { belt, ...(stripes && { stripes: Number(stripes) }) } : null;
}

export function beltName(belt: RosterBelt, language: Language): string {
  return belt
    .split('_')
    .map((color) => wordIn(COLORS[color as Color], language))
    .join('/');
}
