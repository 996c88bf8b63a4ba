import { strToU8, zipSync } from 'fflate';

export function fileForm(content) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'roster');
  return form;
}

const GIVEN_NAMES = 'Ana Bruno Caio Dora Elis Fábio Gael Helena Ícaro Júlia Kauã Lara Murilo Nina Otto'.split(' ');
const FAMILY_NAMES =
  'Alves Borges Couto Duarte Esteves Farias Gomes Horta Inácio Jardim Leme Matos Neves Paiva Queiroz Reis Sá Teles Uchoa Vaz'.split(
    ' ',
  );

/** A CSV of made-up members with different names. Every third is a child. */
export function madeUpRoster(count) {
  const rows = Array.from({ length: count }, (_, at) => {
    const [first, middle, last] = [at % 15, Math.floor(at / 300), Math.floor(at / 15) % 20];
    const name = [GIVEN_NAMES[first], middle && FAMILY_NAMES[middle], FAMILY_NAMES[last]].filter(Boolean).join(' ');
    return at % 3 === 2
      ? `${name},17/05/2017,Grey/White,Marta ${FAMILY_NAMES[last]},,120`
      : `${name},23/08/1992,${['White', 'Blue', 'Purple', 'White'][at % 4]},,member${at}@example.com,180`;
  });
  return ['Name,Birth date,Belt,Guardian,Email,Fee', ...rows].join('\n');
}

/** The least that is an .xlsx file, around the XML of its rows. Style 1 is a date. */
export function workbook(rowsXml) {
  const relation = (type, id) =>
    `<Relationship Id="${id}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/${type}" Target="${id}.xml"/>`;
  const parts = {
    'xl/workbook.xml':
      '<workbook xmlns:r="r"><sheets><sheet name="Roster" sheetId="1" r:id="sheet"/></sheets></workbook>',
    'xl/_rels/workbook.xml.rels': `<Relationships>${relation('worksheet', 'sheet')}${relation('styles', 'styles')}</Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    'xl/sheet.xml': `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])));
}
