import { LANGUAGES } from '@jiu-jitsu/domain/languages';
import iconv from 'iconv-lite';
import { beforeAll, expect, test } from 'vitest';

import { academyHelpers } from './support/academies';
import { fileForm } from './support/rosters';
import { serverForTests } from './support/testServer';

const server = serverForTests({ now: '2027-01-06T22:00:00Z' });
const { openAcademy, addClass } = academyHelpers(server);

let gym;
beforeAll(async () => {
  gym = await openAcademy();
  await gym.owner.put(`${await addClass(gym)}/attendance/${gym.owner.id}`, { date: '2027-01-06', isPresent: true });
  await gym.owner.post(`${gym.path}/fees`, { memberIds: [gym.owner.id], amount: 100, currency: 'BRL', dueDay: 20 });
});

async function preview(text, encoding) {
  const file = fileForm(iconv.encode(text, encoding));
  return (await gym.owner.post(`${gym.path}/members/import?preview=true`, file)).body;
}

async function exported(name, language) {
  const headers = { authorization: `Bearer ${gym.owner.token}`, 'accept-language': language };
  const response = await fetch(`${server.url}/api/v1${gym.path}/${name}.csv`, { headers });
  expect(response.status).toBe(200);
  return (await response.text()).trimEnd().split('\r\n');
}

test.each([
  ['shift_jis', 'Name,Belt\n山田 太郎,Blue', 2],
  ['gbk', 'Name,Belt\n王伟,Blue', 2],
  ['gbk', '姓名,腰带\n王伟,蓝\n李娜,白\n张敏,紫\n刘洋,白', 1],
  ['euc-kr', '이름,벨트\n김민수,파랑', 1],
  ['windows-1251', 'Name,Belt\nАнна Смирнова,Blue\nАнна Петрова,Blue', 2],
])('a %s file too short to show its encoding is refused, with the row', async (encoding, text, row) => {
  expect(await preview(text, encoding)).toMatchObject({ error: { code: 'unclear_encoding', values: { row } } });
});

test.each([
  ['shift_jis', '氏名,帯\n山田 太郎,青\n佐藤 花子,白\n鈴木 一郎,紫\n高橋 さくら,白', '山田 太郎'],
  ['windows-1251', 'ФИО;Пояс\nИван Петров;Синий', 'Иван Петров'],
  ['windows-1252', 'Nome;Faixa\nJoão “Zé” Conceição;Azul 2º grau', 'João “Zé” Conceição'],
  ['utf8', 'Name\n王伟', '王伟'],
])('a short %s file that shows its encoding is read', async (encoding, text, name) => {
  expect((await preview(text, encoding)).firstRows[0].name).toBe(name);
});

test('exports have their headings and statuses in the reader’s language', async () => {
  for (const name of ['members', 'attendance', 'fees']) {
    const headings = await Promise.all(LANGUAGES.map(async (language) => (await exported(name, language))[0]));
    expect(new Set(headings).size).toBe(LANGUAGES.length);
    expect(headings[LANGUAGES.indexOf('ar')]).not.toMatch(/[a-z]/i);
  }
  const latinWordsIn = async (name) => (await exported(name, 'ru'))[1].match(/\p{Script=Latin}+/gu);
  expect(await latinWordsIn('attendance')).toEqual(['Fundamentals', 'Otávio', 'Brandão']);
  expect(await latinWordsIn('fees')).toEqual(['Otávio', 'Brandão', 'BRL']);
});
