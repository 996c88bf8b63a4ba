import { LANGUAGES } from '@jiu-jitsu/domain/languages';
import { ROSTER_BELTS } from '@jiu-jitsu/domain/members';
import iconv from 'iconv-lite';
import { beforeEach, describe, expect, test } from 'vitest';

import { academyHelpers } from './support/academies';
import { fileForm, madeUpRoster, workbook } from './support/rosters';
import { serverForTests } from './support/testServer';

const server = serverForTests();
const { openAcademy, addClass, follower, member } = academyHelpers(server);
beforeEach(() => server.clock.set('2027-01-06T15:00:00Z'));

const FEE = { amount: 100, currency: 'BRL', dueDay: 20 };
const TEEN = { birthDate: '2011-03-03' };
const add = async ({ owner, path }, fields) => (await owner.post(`${path}/members`, fields)).body;
const listed = async ({ owner, path }, query = '') => (await owner.get(`${path}/members${query}`)).body.items;
const kindsFor = async (athlete) => (await athlete.get('/notifications')).body.items.map(({ kind }) => kind);
const standingOf = async (athlete, { path }) => (await athlete.get(path)).body.membership;
const codeOf = async (reply) => (await reply).body.error?.code;

describe('joining', () => {
  test('takes both sides in either order, and following is not asking', async () => {
    const gym = await openAcademy();
    const [asker, invited, stranger] = [await server.athlete(), await follower(gym), await server.athlete()];
    expect((await add(gym, { athleteId: stranger.id })).error.code).toBe('not_found');

    await asker.post(`${gym.path}/join`);
    expect([await standingOf(asker, gym), await kindsFor(gym.owner)]).toEqual(['requested', ['join_requested']]);
    const record = await add(gym, { athleteId: asker.id });
    expect(record).toMatchObject({
      name: 'Rita Prado',
      athleteId: asker.id,
      isOffer: false,
      email: null,
      birthDate: null,
    });
    expect(await add(gym, { athleteId: asker.id })).toMatchObject({ id: record.id });
    expect([await standingOf(asker, gym), await kindsFor(asker)]).toEqual(['member', ['member_admitted']]);

    expect(await add(gym, { athleteId: invited.id })).toMatchObject({ isOffer: true });
    expect((await invited.get(gym.path)).body).toMatchObject({ role: 'visitor', membership: 'offered' });
    expect((await invited.get(`${gym.path}/my-record`)).status).toBe(404);
    expect((await invited.post(`${gym.path}/join`)).body).toMatchObject({ role: 'member', membership: 'member' });
  });

  test('suggests records by name, never a child’s for an adult, and linking brings the attendance', async () => {
    const gym = await openAcademy();
    const lesson = await addClass(gym);
    const father = await add(gym, { name: 'Lemos, Rui', phone: '555', note: 'Pays cash' });
    const son = await add(gym, { name: 'Rui Lemos', birthDate: '2015-01-01' });
    await add(gym, { name: 'Rui Prado' });
    await gym.owner.put(`${lesson}/attendance/${father.id}`, { date: '2026-12-30', isPresent: true });
    const rui = await server.athlete({ displayName: 'Rui Lemos' });
    await rui.post(`${lesson}/confirm`, { date: '2027-01-06' });
    await rui.post(`${gym.path}/join`);

    const { items } = (await gym.owner.get(`${gym.path}/join-requests`)).body;
    expect(items).toMatchObject([{ athlete: { id: rui.id }, suggestions: [{ id: father.id }] }]);
    const link = ({ id }) => gym.owner.patch(`${gym.path}/members/${id}`, { athleteId: rui.id });
    expect(await codeOf(link(son))).toBe('adult_on_child_record');
    expect((await link(father)).body).toMatchObject({ name: 'Lemos, Rui', athleteId: rui.id, isOffer: false });

    expect((await rui.get('/training-sessions')).body.items).toMatchObject([{ date: '2026-12-30' }]);
    const own = (await rui.get(`${gym.path}/my-record`)).body;
    expect([own.phone, own.note]).toEqual(['555', undefined]);
    const tonight = (await gym.owner.get(`${lesson}/attendance?date=2027-01-06`)).body.items;
    expect(tonight).toMatchObject([{ recordId: father.id }]);
    expect(await codeOf(gym.owner.patch(`${gym.path}/members/${rui.id}`, TEEN))).toBe('adult_on_child_record');

    const unlink = ({ id }) => gym.owner.patch(`${gym.path}/members/${id}`, { athleteId: null });
    expect((await unlink(father)).body).toMatchObject({ status: 'active', athleteId: null, belt: null });
    expect(await standingOf(rui, gym)).toBe('none');
    expect(await codeOf(unlink(await member(gym)))).toBe('record_from_account');
  });

  test('declining the offer of someone else’s record leaves that record and its fee alone', async () => {
    const gym = await openAcademy();
    const [record, wrong] = [await add(gym, { name: 'Rita Prado' }), await follower(gym)];
    await gym.owner.post(`${gym.path}/fees`, { ...FEE, memberIds: [record.id] });
    await gym.owner.patch(`${gym.path}/members/${record.id}`, { athleteId: wrong.id });
    await wrong.delete(`${gym.path}/join`);
    expect(await listed(gym, '?q=rita')).toMatchObject([{ id: record.id, athleteId: null }]);
    expect((await gym.owner.get(`${gym.path}/fees?period=2027-02`)).body.items).toHaveLength(1);
  });

  test('either side ends a membership, and nobody charges or recalls one who left and blocked them', async () => {
    const gym = await openAcademy();
    const [leaver, removed] = [await member(gym, {}, 'coach'), await member(gym)];
    await leaver.delete(`${gym.path}/join`);
    await gym.owner.patch(`${gym.path}/members/${removed.id}`, { status: 'left' });
    expect(await kindsFor(removed)).toContain('membership_ended');
    expect(await listed(gym, '?status=left')).toMatchObject([{ leftOn: '2027-01-06', role: 'student' }, {}]);
    expect((await leaver.get(`${gym.path}/members`)).status).toBe(404);
    expect(await codeOf(gym.owner.delete(`${gym.path}/join`))).toBe('owner_cannot_leave');

    await leaver.put(`/blocks/${gym.owner.id}`);
    const recall = ({ memberId }) => gym.owner.patch(`${gym.path}/members/${memberId}`, { status: 'active' });
    expect((await recall(leaver)).status).toBe(404);
    expect((await gym.owner.post(`${gym.path}/fees`, { ...FEE, memberIds: [leaver.memberId] })).status).toBe(404);
    expect((await recall(removed)).body).toMatchObject({ status: 'active', isOffer: true });
  });
});

describe('the roster', () => {
  test('a coach is an adult member whom the owner names, and who can step down', async () => {
    const gym = await openAcademy();
    const [coach, other, teen] = [
      await member(gym, {}, 'coach'),
      await member(gym, {}, 'coach'),
      await member(gym, TEEN),
    ];
    const change = (by, { id }, changes) => by.patch(`${gym.path}/members/${id}`, changes);
    for (const unfit of [teen, await add(gym, { name: 'No Account' })]) {
      expect(await codeOf(change(gym.owner, unfit, { role: 'coach' }))).toBe('adult_member_needed');
    }
    for (const changes of [{ role: 'student' }, { status: 'left' }, { athleteId: null }]) {
      expect(await codeOf(change(coach, other, changes))).toBe('owner_only');
    }
    expect(await codeOf(change(coach, gym.owner, { status: 'left' }))).toBe('owner_cannot_leave');
    expect((await change(coach, coach, { role: 'student' })).body.role).toBe('student');
    expect((await coach.get(`${gym.path}/members`)).status).toBe(404);
  });

  test('lists by name, searches as Search does, and keeps a blocked member under the roster’s name', async () => {
    const gym = await openAcademy();
    await add(gym, { name: ' Álvaro  Reis ', email: 'ALVARO@example.com ', belt: 'grey_white' });
    const zoe = await member(gym, { displayName: 'Zoé Иванова' });
    await zoe.put(`/blocks/${gym.owner.id}`);
    await zoe.patch('/me', { displayName: 'Someone Else' });
    expect(await listed(gym)).toMatchObject([
      { name: 'Álvaro Reis', email: 'alvaro@example.com', isChild: true },
      { role: 'owner' },
      { name: 'Zoé Иванова', athleteId: null },
    ]);
    for (const query of ['?q=reis alv', '?q=alvaor', '?belt=grey_white']) {
      expect(await listed(gym, query)).toMatchObject([{ name: 'Álvaro Reis' }]);
    }
    expect(await listed(gym, '?q=ivanova')).toMatchObject([{ name: 'Zoé Иванова' }]);
  });

  test('merging keeps both histories, and the old id still names the person', async () => {
    const gym = await openAcademy();
    const lesson = await addClass(gym);
    const kept = await add(gym, { name: 'Bia Souza', phone: '111', note: 'One' });
    const other = await add(gym, { name: 'Beatriz Souza', phone: '222', email: 'bia@example.com', note: 'Two' });
    await gym.owner.post(`${gym.path}/fees`, { ...FEE, memberIds: [other.id] });
    const merged = await gym.owner.post(`${gym.path}/members/${kept.id}/merge`, { otherId: other.id });
    expect(merged.body).toMatchObject({ name: 'Bia Souza', phone: '111', email: 'bia@example.com', note: 'One\nTwo' });

    await gym.owner.put(`${lesson}/attendance/${other.id}`, { date: '2026-12-30', isPresent: true });
    expect(await listed(gym, '?q=souza')).toMatchObject([{ id: kept.id, lastAttendedOn: '2026-12-30' }]);
    expect((await gym.owner.get(`${gym.path}/fees`)).body.items).toMatchObject([{ memberId: kept.id }]);
    const [first, second] = [await member(gym), await member(gym)];
    const both = gym.owner.post(`${gym.path}/members/${first.id}/merge`, { otherId: second.id });
    expect(await codeOf(both)).toBe('already_linked');
  });

  test('a deleted account takes from its record only what came from it', async () => {
    const gym = await openAcademy();
    const [admitted, linked] = [await member(gym), await server.athlete()];
    const record = await add(gym, { name: 'Zélia Luz', belt: 'purple' });
    await linked.post(`${gym.path}/join`);
    await gym.owner.patch(`${gym.path}/members/${record.id}`, { athleteId: linked.id });
    for (const athlete of [admitted, linked]) await athlete.delete('/me');
    expect(await listed(gym)).toMatchObject([
      { role: 'owner' },
      { name: 'Zélia Luz', belt: 'purple', athleteId: null },
    ]);
    expect(await listed(gym, '?status=left')).toMatchObject([{ name: 'Deleted athlete', isDeleted: true, belt: null }]);
  });
});

describe('import and export', () => {
  const send = async ({ owner, path }, file, query = '') =>
    (await owner.post(`${path}/members/import${query}`, fileForm(file))).body;
  const students = async (gym) => (await listed(gym)).filter(({ role }) => role !== 'owner');
  const download = async ({ path }, { token }, language = 'en') => {
    const headers = { authorization: `Bearer ${token}`, 'accept-language': language };
    return Buffer.from(await (await fetch(`${server.url}/api/v1${path}/members.csv`, { headers })).arrayBuffer());
  };

  const FAMILY = [
    {
      name: 'Iara Gonçalves',
      email: 'casa@example.com',
      birthDate: '2016-09-03',
      belt: 'grey_white',
      guardian: 'Inês Gonçalves',
    },
    { name: 'Tomás Gonçalves', email: 'casa@example.com', birthDate: '1988-11-25', belt: 'purple', guardian: null },
  ];
  const text = (ref, value) => `<c r="${ref}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const sheetRow = (number, cells) =>
    `<row r="${number}">${cells
      .map((cell, at) => [`${'ABCDE'[at]}${number}`, cell])
      .map(([ref, cell]) => (typeof cell === 'number' ? `<c r="${ref}" s="1"><v>${cell}</v></c>` : text(ref, cell)))
      .join('')}</row>`;
  const FILES = {
    'a plain CSV': `Name,Email,Birth date,Belt,Guardian
Iara Gonçalves,casa@example.com,2016-09-03,Grey/White,Inês Gonçalves
Tomás Gonçalves,casa@example.com,1988-11-25,Purple,`,
    'a Brazilian Excel’s CSV': iconv.encode(
      `Alunos;;;;\r\n;;;;\r\nNome;E-mail;Data de nascimento;Faixa;Responsável\r
Iara Gonçalves ;CASA@EXAMPLE.COM;03/09/2016;cinza e branca;Inês Gonçalves\r
Tomás Gonçalves;casa@example.com;25/11/88;Faixa Roxa;-\r\nTotal: 2;;;;\r\n`,
      'windows-1252',
    ),
    'pasted cells': `FIRST NAME\tLAST NAME\tDOB\tRank\tEmail Address\tParent\tLocker
Iara\tGonçalves\t3 September 2016\tGray/White Belt\tcasa@example.com\tInês Gonçalves\t1
Tomás\tGonçalves\tNov 25, 1988\tPurple Belt\tcasa@example.com\t\t2`,
    'Japanese headings in UTF-16': iconv.encode(
      `氏名\tメール\t生年月日\t帯\t保護者\nIara Gonçalves\tcasa@example.com\t２０１６年９月３日\t灰白帯\tInês Gonçalves
Tomás Gonçalves\tcasa@example.com\t1988/11/25\t紫帯`,
      'utf16',
    ),
    'a workbook': workbook(
      sheetRow(2, ['Nom', 'Courriel', 'Date de naissance', 'Ceinture', 'Tuteur']) +
        sheetRow(3, ['Iara Gonçalves', 'casa@example.com', 42616, 'grise et blanche', 'Inês Gonçalves']) +
        sheetRow(5, ['Tomás Gonçalves', 'casa@example.com', 32472, 'violette']),
    ),
  };

  test.each(Object.keys(FILES))('%s gives the same family, once', async (kind) => {
    const gym = await openAcademy();
    expect(await send(gym, FILES[kind], '?preview=true')).toMatchObject({ added: 2, problems: [] });
    expect(await students(gym)).toEqual([]);
    await send(gym, FILES[kind]);
    expect(await students(gym)).toMatchObject(FAMILY);
    expect(await send(gym, FILES['a plain CSV'])).toMatchObject({ added: 0, updated: 0, unchanged: 2 });
  });

  test('takes the order of day and month from the file, or else asks', async () => {
    const gym = await openAcademy();
    const file = 'Name,Birth date\nRui Lemos,03/04/1990';
    expect((await send(gym, file)).error).toMatchObject({
      code: 'ambiguous_dates',
      values: { row: 2, value: '03/04/1990' },
    });
    expect((await send(gym, `${file}\nA,13/01/1990\nB,01/13/1990`)).error.code).toBe('ambiguous_dates');
    const birthDateBy = async (...given) => (await send(gym, ...given)).firstRows[0].birthDate;
    expect(await birthDateBy(`${file}\nLia Lima,12/25/2012`, '?preview=true')).toBe('1990-03-04');
    expect(await birthDateBy(file, '?preview=true&dateOrder=dmy')).toBe('1990-04-03');
    expect(await students(gym)).toEqual([]);
  });

  test('reads the stripes that a belt’s cell names', async () => {
    const gym = await openAcademy();
    const cells = ['Blue 2 stripes', 'White Belt (1 stripe)', 'Blau 3 Streifen', 'Black 1st degree', 'Noire 2e degré'];
    await send(gym, ['Name,Belt', ...cells.map((cell, at) => `Student ${at},${cell}`)].join('\n'));
    const read = (await students(gym)).map(({ belt, stripes }) => `${belt} ${stripes}`);
    expect(read).toEqual(['blue 2', 'white 1', 'blue 3', 'black 1', 'black 2']);
  });

  test('names each bad row, and the rest go in', async () => {
    const gym = await openAcademy();
    const rows = [
      'Rui,,Azul 2º grau,',
      ',,Blue,',
      '',
      'Ana,ana@,,',
      'Bia,,Pink,',
      'Caio,,,2030-01-01',
      'rui,,,',
      '```',
    ];
    const { added, problems } = await send(gym, ['Name,Email,Belt,Born', ...rows].join('\n'));
    expect([added, ...problems.map(({ row, code }) => `${row} ${code}`)]).toEqual([
      1,
      '3 no_name',
      '5 invalid_email',
      '6 unknown_belt',
      '7 not_a_birth_date',
      '8 repeated_row',
      '9 no_name',
    ]);
    expect(await students(gym)).toMatchObject([{ name: 'Rui', belt: 'blue', stripes: 2 }]);
  });

  test('matches by birth date, then email, then a name that only one has, and an empty cell erases nothing', async () => {
    const gym = await openAcademy();
    const head = 'Name,Birth date,Email,Phone\n';
    await send(
      gym,
      `${head}João Silva,1980-01-01,js@example.com,\nJoão Silva,2015-01-01,,\n"Müller, Jörg",,jm@example.com,`,
    );
    const second = await send(gym, `${head}JOAO SILVA,2015-01-01,,1\nJoao Silva,,js@example.com,2\nJorg Muller,,,3`);
    expect(second).toMatchObject({ added: 0, updated: 3, problems: [] });
    const found = (await students(gym)).map(({ phone, birthDate, email }) => `${phone} ${birthDate} ${email}`);
    expect(found.sort()).toEqual(['1 2015-01-01 null', '2 1980-01-01 js@example.com', '3 null jm@example.com']);
    for (const doubtful of ['João Silva,,,4', 'João Silva,2018-01-01,js@example.com,4']) {
      expect(await send(gym, head + doubtful)).toMatchObject({
        added: 0,
        updated: 0,
        problems: [{ code: 'doubtful_row' }],
      });
    }
  });

  test('shows what each column was taken for, and takes the owner’s choice instead', async () => {
    const gym = await openAcademy();
    const { columns } = await send(gym, FILES['pasted cells'], '?preview=true');
    expect(columns.at(-1)).toEqual({ heading: 'Locker', example: '1', field: null });
    expect((await send(gym, '7,Rui Lemos,azul')).error.code).toBe('no_name_column');
    await send(gym, '7,Rui Lemos,azul', '?columns=,name,belt&hasHeadings=false');
    expect(await students(gym)).toMatchObject([{ name: 'Rui Lemos', belt: 'blue' }]);
  });

  test('brings fees, however their amounts are written', async () => {
    const gym = await openAcademy();
    const file =
      'Nome;Mensalidade;Vencimento\nA;R$ 1.250,50;20\nB;150.000 KRW;\nC;25.500 KWD;20\nD;10,5 JPY;20\nE;-5;20\nF;0;';
    const { problems, feeDefaults } = await send(gym, file, '?dueDay=15');
    expect([problems.map(({ row }) => row), feeDefaults]).toEqual([[5, 6], { currency: 'BRL', dueDay: 15 }]);
    expect((await gym.owner.get(`${gym.path}/fees`)).body.items).toMatchObject([
      { amount: 1250.5, currency: 'BRL', dueDay: 20 },
      { amount: 150_000, currency: 'KRW', dueDay: 15 },
      { amount: 25.5, currency: 'KWD' },
    ]);
    expect(await send(gym, file)).toMatchObject({ added: 0, updated: 0, unchanged: 4 });
    expect(await send(gym, 'Name,Fee\nA,99')).toMatchObject({ updated: 1 });
  });

  test('an export keeps text as text, and imports back unchanged in every language', async () => {
    const gym = await openAcademy();
    for (const belt of ROSTER_BELTS) await add(gym, { name: 'Ana Prado', belt, stripes: 1 });
    const { id } = await add(gym, { name: '=1+1 Lima', phone: '+55 11 5555', guardian: "'@x", note: 'a;b\n"c"' });
    await gym.owner.post(`${gym.path}/fees`, { amount: 25.125, currency: 'KWD', dueDay: 20, memberIds: [id] });
    const coach = await member(gym, {}, 'coach');

    const csv = (await download(gym, gym.owner)).toString();
    expect(csv).toMatch(/^\uFEFFName,Email,Phone,Birth date,/);
    expect(csv).toContain(`\r\n"'=1+1 Lima",,"'+55 11 5555",`);
    expect([csv.includes('KWD'), (await download(gym, coach)).includes('KWD')]).toEqual([true, false]);
    for (const language of LANGUAGES) {
      const { columns, ...result } = await send(gym, await download(gym, gym.owner, language));
      expect(result, language).toMatchObject({ added: 0, updated: 0, unchanged: 20, problems: [] });
      expect(
        columns.filter(({ field }) => !field),
        language,
      ).toEqual([]);
    }
  });

  test('refuses what is past a limit or no roster, and names the cause', async () => {
    const gym = await openAcademy();
    const farCell = `<row r="1048576">${text('XFD1048576', 'x')}</row>`;
    for (const [file, code] of [
      [madeUpRoster(5001), 'too_many_rows'],
      [madeUpRoster(5000), 'too_many_members'],
      ['x'.repeat(5 * 2 ** 20 + 1), 'roster_too_large'],
      [`Name${',x'.repeat(100)}`, 'too_many_columns'],
      [workbook(' '.repeat(21 * 2 ** 20)), 'workbook_too_large'],
      [workbook(farCell), 'workbook_too_large'],
      [workbook('').subarray(0, 100), 'unreadable_file'],
      [Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1, 0, 0, 0, 0), 'unreadable_file'],
      ['Name\n"Rui\nAna', 'unclosed_quote'],
      ['\n\n', 'empty_file'],
    ]) {
      expect((await send(gym, file)).error?.code).toBe(code);
    }
    expect(await students(gym)).toEqual([]);
  });
});
