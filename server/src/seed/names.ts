import type { Random } from './random';

interface Culture {
  countries: string[];
  given: string[];
  family: string[];
  /** Joined into rare family names, for the long tail that real names have. */
  syllables: string[];
  write?: (given: string, family: string) => string;
  secondFamilyName?: boolean;
}

const words = (text: string) => text.split(' ');
const familyFirst = (given: string, family: string) => family + given;

/** Most athletes first. Names are combined at random and stand for nobody. */
const CULTURES: Culture[] = [
  {
    countries: words('BR BR PT'),
    given: words(
      'João Maria Lucas Ana Pedro Gabriel Rafael Mariana Felipe Bruno Júlia Marcelo Thiago Camila Rodrigo Beatriz André Letícia Caio Larissa Matheus Fernanda Gustavo Renato Vitória Leandro Patrícia Diego Marta Otávio Rui Bia Vinícius Cláudia',
    ),
    family: words(
      'Silva Santos Oliveira Souza Lima Pereira Costa Ferreira Rodrigues Almeida Nascimento Alves Carvalho Araújo Ribeiro Gomes Martins Barbosa Rocha Conceição Prado Teixeira Magalhães Vilela Brandão Simões',
    ),
    syllables: words('ba be ca co da fa gue la li ma me mo na nho pa qui ra re ro sa ta ti va vei zo ção'),
    secondFamilyName: true,
  },
  {
    countries: words('US US GB AU CA IE'),
    given: words(
      'James Michael Sarah John David Emily Chris Daniel Jessica Matthew Ryan Ashley Josh Megan Kevin Laura Brian Hannah Tyler Olivia Sean Grace Marcus Chloe Ethan Niamh Mary-Jane T.J.',
    ),
    family: words(
      "Smith Johnson Williams Brown Jones Miller Davis Wilson Anderson Taylor Thomas Moore Martin Lee Thompson White Harris Clark O'Brien Walker Young McCarthy Nguyen Patel Marsh",
    ),
    syllables: words(
      'ash black brad brook by dale den field ford ham hart ing ley lock mer mont ridge son stan ton well wick win wood',
    ),
  },
  {
    countries: words('MX ES AR CO CL PE'),
    given: words(
      'José María Juan Carlos Sofía Luis Lucía Miguel Valentina Javier Carmen Andrés Elena Sebastián Paula Martín Ximena Iñaki',
    ),
    family: words(
      'García Rodríguez Martínez Hernández López González Pérez Sánchez Ramírez Torres Flores Díaz Muñoz Ferrer Quintana Peña',
    ),
    syllables: words('al bar ca do es gui ja llo man na ño or que ri sal te ur ve za'),
    secondFamilyName: true,
  },
  {
    countries: words('JP'),
    given: words('太郎 翔太 健 さくら 大輔 美咲 拓也 陽菜 直樹 結衣 蓮 真由美 悠斗 ケン'),
    family: words('佐藤 鈴木 高橋 田中 伊藤 渡辺 山本 中村 小林 加藤 吉田 山田 佐々木'),
    syllables: words('山 川 田 野 原 井 木 村 松 岡 島 宮 沢 森 石'),
    write: familyFirst,
  },
  {
    countries: words('DE AT CH SE NO DK NL'),
    given: words('Lukas Anna Jonas Lena Felix Julia Maximilian Lotte Jürgen Søren Björn Freja Sven Maren'),
    family: [
      ...words('Müller Schmidt Schneider Fischer Weber Weiß Hansen Andersson Jørgensen Schröder Dahl'),
      'de Vries',
      'van Dijk',
    ],
    syllables: words('bach berg brand dorf feld gren hof holm kamp lind mann rosen stein ström wald'),
  },
  {
    countries: words('FR IT BE'),
    given: words('Thomas Léa Marco Giulia Nicolas Camille Luca Chiara François Chloé Matteo Jean-Luc Hélène Niccolò'),
    family: words("Martin Rossi Bernard Russo Dubois Ferrari Lefèvre Esposito Moreau Bianchi D'Angelo Girard"),
    syllables: words('bel cha del fon gia lan mar ni pel ret san tti val zzi'),
  },
  {
    countries: words('RU KZ UA'),
    given: words('Александр Дмитрий Сергей Андрей Алексей Максим Иван Артём Михаил Никита Юрий Тимур'),
    family: words('Иванов Смирнов Кузнецов Попов Васильев Петров Соколов Орлов Волков Фёдоров Жуков Шевченко'),
    syllables: words('бе во гор да жу ков ла мир нов ро син те хин че'),
  },
  {
    countries: words('KR'),
    given: words('민준 서연 지훈 지우 현우 수빈 도윤 하은 준호 예진'),
    family: words('김 이 박 최 정 강 조 윤 장 임'),
    syllables: [],
    write: familyFirst,
  },
  {
    countries: words('AE SA JO EG MA'),
    given: words('محمد أحمد فاطمة علي عمر مريم خالد سارة يوسف نورة إبراهيم'),
    family: words('المنصوري الحمادي الكعبي الشامسي حسن القحطاني العتيبي الخطيب النجار'),
    syllables: words('با حم دي را سل عي فا من نو'),
  },
  {
    countries: words('PL TR VN'),
    given: words('Michał Mehmet Paweł Ayşe Minh İlker Łukasz Hà Małgorzata Çağla Đức'),
    family: words('Nowak Yılmaz Nguyễn Wróbel Işık Trần Wiśniewski Şahin Đặng Dąbrowski'),
    syllables: words('ak czyk dem gül ka ło oğ ran ski wicz'),
  },
  {
    countries: words('CN TW'),
    given: words('伟 芳 娜 敏 静 磊 强 洋 子涵 浩然 秀英'),
    family: words('王 李 张 刘 陈 杨 黄 赵 吴 周'),
    syllables: [],
    write: familyFirst,
  },
];

function familyName(random: Random, { family, syllables }: Culture): string {
  if (syllables.length === 0 || random.chance(0.7)) return random.pickSkewed(family);
  const name = Array.from({ length: random.between(2, 3) }, () => random.pick(syllables)).join('');
  return name.charAt(0).toUpperCase() + name.slice(1);
}

export function madeUpPerson(random: Random): { displayName: string; countryId: string } {
  const culture = random.pickSkewed(CULTURES);
  const given = random.pickSkewed(culture.given);
  const familyNames = culture.secondFamilyName ? random.pick([1, 1, 1, 2, 2, 3]) : 1;
  const family = [...new Set(Array.from({ length: familyNames }, () => familyName(random, culture)))].join(' ');
  return {
    displayName: culture.write?.(given, family) ?? `${given} ${family}`,
    countryId: random.pickSkewed(culture.countries),
  };
}
